import { arabicCurrencySymbols } from './ar/currencySymbols';
import { getLanguage, i18n } from './i18n';

/** The most decimals of any currency, so that formatting never rounds a price. */
const MAX_DECIMALS = 3;

/** "Free", "SAR 60", "SAR 35.50" or "KWD 2.125". */
export function formatPrice({ price, currency }: { price: number; currency: string }): string {
  if (price === 0) return i18n.t('market.free');
  const amount = price
    .toLocaleString('en-US', {
      style: 'currency',
      currency,
      currencyDisplay: 'code',
      minimumFractionDigits: Number.isInteger(price) ? 0 : undefined,
      maximumFractionDigits: MAX_DECIMALS,
    })
    .replace(/[^\d.,]/g, '');
  const symbol = getLanguage() === 'ar' ? arabicCurrencySymbols[currency] : undefined;
  return i18n.t('market.price', { amount, currency: symbol ?? currency });
}
