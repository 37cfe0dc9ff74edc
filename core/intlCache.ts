// Constructing an Intl formatter costs far more than using one, and a list formats several values per row.
function createFormatterCache<Options, Formatter>(
  createFormatter: (locale: string, options: Options) => Formatter,
): (locale: string, options: Options) => Formatter {
  const formatters = new Map<string, Formatter>();
  return (locale, options) => {
    const key = locale + JSON.stringify(options);
    const formatter = formatters.get(key) ?? createFormatter(locale, options);
    formatters.set(key, formatter);
    return formatter;
  };
}

export const getNumberFormat = createFormatterCache(
  (locale, options: Intl.NumberFormatOptions) => new Intl.NumberFormat(locale, options),
);

export const getDateTimeFormat = createFormatterCache(
  (locale, options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(locale, options),
);
