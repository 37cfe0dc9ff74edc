const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Letters that Unicode does not decompose, and the quotes that iOS substitutes during typing. */
const CHARACTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(CHARACTER_REPLACEMENTS).join('')}]`, 'g');

function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(REPLACED_CHARACTERS, (character) => CHARACTER_REPLACEMENTS[character] ?? character);
}

/** Returns the items whose name contains every word of `searchText`, ignoring case and accents. */
export function searchByName<Item extends { name: string }>(items: readonly Item[], searchText: string): Item[] {
  const words = normalizeText(searchText).split(/\s+/).filter(Boolean);
  if (words.length === 0) return [...items];
  return items.filter((item) => {
    const name = normalizeText(item.name);
    return words.every((word) => name.includes(word));
  });
}
