import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrencies } from '../../hooks/market/useCurrencies';
import { Select } from '../ui/Select';

type CurrencySelectProps = { value: string; onChange: (code: string) => void; className?: string };

export function CurrencySelect(props: CurrencySelectProps): ReactElement {
  const { t } = useTranslation();
  const currencies = useCurrencies().data;
  const options = useMemo(() => currencies?.map(({ code }) => ({ value: code, label: code })) ?? [], [currencies]);
  return <Select label={t('market.fields.currency')} options={options} isSearchable {...props} />;
}
