const MISSING_CONSTRUCTORS = ['RelativeTimeFormat', 'PluralRules', 'ListFormat'];

/** Removes the Intl features that Hermes lacks on either platform, for the rest of the calling test file. */
export function restrictIntlToHermes() {
  const FullNumberFormat = Intl.NumberFormat;
  class HermesNumberFormat extends FullNumberFormat {
    constructor(locale, options = {}) {
      if (options.notation || options.signDisplay || options.currencyDisplay === 'narrowSymbol') {
        throw new RangeError(`options must be supported by Hermes, received ${JSON.stringify(options)}`);
      }
      super(locale, options);
    }
  }
  Object.assign(HermesNumberFormat.prototype, { formatToParts: undefined });
  Object.assign(Intl, { NumberFormat: HermesNumberFormat });
  for (const name of MISSING_CONSTRUCTORS) delete Intl[name];
}
