import arabicNames from './ar/countries.json';
import englishNames from './en/countries.json';
import { getLanguage, type Language } from './i18n';

// scripts/generate-countries.mts writes both files from Unicode CLDR data, sorted by name.
const NAMES: Record<Language, Record<string, string>> = { en: englishNames, ar: arabicNames };

const ARAB_COUNTRY_CODES = 'AE BH DJ DZ EG IQ JO KM KW LB LY MA MR OM PS QA SA SD SO SY TN YE'.split(' ');

export function getCountryName(countryCode: string): string {
  return NAMES[getLanguage()][countryCode] ?? countryCode;
}

/** Returns every country code: homeCountryCode, then the Arab countries, then the rest, each group by name. */
export function listCountryCodes(homeCountryCode?: string): string[] {
  const codes = Object.keys(NAMES[getLanguage()]);
  const homeCodes = codes.filter((code) => code === homeCountryCode);
  return [...new Set([...homeCodes, ...codes.filter((code) => ARAB_COUNTRY_CODES.includes(code)), ...codes])];
}
