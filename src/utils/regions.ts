import countryNames from 'countries-list/minimal/countries.en.min.json';

const FALLBACK_REGION = 'US';
const namesByCode: Record<string, string> = countryNames;

export function listRegions(): { code: string; name: string }[] {
  const collator = new Intl.Collator('en');
  return Object.entries(namesByCode)
    .map(([code, name]) => ({ code, name }))
    .sort((first, second) => collator.compare(first.name, second.name));
}

export function getRegionName(code: string): string {
  return namesByCode[code] ?? code;
}

/** Returns the first country among `locales`. A locale can have none, or an area such as 419. */
export function selectDefaultRegion(locales: { regionCode: string | null }[]): string {
  const locale = locales.find(({ regionCode }) => regionCode !== null && regionCode in namesByCode);
  return locale?.regionCode ?? FALLBACK_REGION;
}
