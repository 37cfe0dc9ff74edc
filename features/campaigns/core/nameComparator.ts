interface Named {
  readonly name: string;
}

type NameComparator = (first: Named, second: Named) => number;

const comparatorsByLocale = new Map<string, NameComparator>();

// On Hermes each comparison is a call into the platform, and a list repeats the same ones at every toggle and keystroke.
function createNameComparator(locale: string): NameComparator {
  const collator = new Intl.Collator(locale, { numeric: true });
  const resultsByEntity = new WeakMap<Named, Map<string, number>>();
  return (first, second) => {
    const resultsByName = resultsByEntity.get(first) ?? new Map<string, number>();
    const result = resultsByName.get(second.name) ?? collator.compare(first.name, second.name);
    resultsByEntity.set(first, resultsByName.set(second.name, result));
    return result;
  };
}

/** Returns a comparator that orders names as `locale` does, with "Sale 2" before "Sale 10". */
export function getNameComparator(locale: string): NameComparator {
  const comparator = comparatorsByLocale.get(locale) ?? createNameComparator(locale);
  comparatorsByLocale.set(locale, comparator);
  return comparator;
}
