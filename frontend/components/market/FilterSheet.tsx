import { zodResolver } from '@hookform/resolvers/zod';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { limits } from '../../services/api/limits.gen';
import { listingConditionValues } from '../../services/api/schema.gen';
import type { Schemas } from '../../services/api/types';
import { type PriceRange, priceRangeSchema } from '../../services/market/schemas';
import { useUser } from '../../stores/session';
import { maskPrice } from '../../utils/market/masks';
import { UniversityPicker } from '../search/UniversityPicker';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Field } from '../ui/Field';
import { Sheet } from '../ui/Sheet';
import { FormTextField } from '../ui/TextField';
import { CurrencySelect } from './CurrencySelect';

type Condition = Schemas['ListingCondition'];

export type MarketFilters = {
  conditions: Condition[];
  priceRange: PriceRange;
  /** The choice of a user who has no university of their own. */
  university: ComponentProps<typeof UniversityPicker>['value'];
};

export const NO_FILTERS: MarketFilters = { conditions: [], priceRange: {}, university: null };

const PRICE_PLACEHOLDERS = { minPrice: '0', maxPrice: String(limits.Price.maximum) };

type FilterSheetProps = {
  filters: MarketFilters;
  defaultCurrency: string;
  onApply: (filters: MarketFilters) => void;
  onClose: () => void;
};

export function FilterSheet({ filters, defaultCurrency, onApply, onClose }: FilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const hasOwnUniversity = Boolean(useUser()?.universityId);
  const [conditions, setConditions] = useState(filters.conditions);
  const [university, setUniversity] = useState(filters.university);
  const { minPrice = '', maxPrice = '', currency = defaultCurrency } = filters.priceRange;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(priceRangeSchema),
    defaultValues: { minPrice: String(minPrice), maxPrice: String(maxPrice), currency },
  });
  const applyFilters = handleSubmit((priceRange) => onApply({ conditions, priceRange, university }));

  function toggleCondition(toggled: Condition): void {
    setConditions(
      listingConditionValues.filter((condition) => conditions.includes(condition) !== (condition === toggled)),
    );
  }

  return (
    <Sheet title={t('market.filters.title')} onClose={onClose}>
      {!hasOwnUniversity && (
        <UniversityPicker
          label={t('market.fields.university')}
          value={university}
          onChange={setUniversity}
          canSuggest={false}
        />
      )}
      <Field label={t('market.fields.condition')}>
        <View className="flex-row flex-wrap gap-x-2">
          {listingConditionValues.map((condition) => (
            <Chip
              key={condition}
              label={t(`market.conditions.${condition}`)}
              isSelected={conditions.includes(condition)}
              onPress={() => toggleCondition(condition)}
            />
          ))}
        </View>
      </Field>
      <View className="flex-row gap-3">
        {(['minPrice', 'maxPrice'] as const).map((name) => (
          <FormTextField
            key={name}
            control={control}
            name={name}
            applyMask={maskPrice}
            label={t(`market.filters.${name}`)}
            placeholder={PRICE_PLACEHOLDERS[name]}
            inputMode="decimal"
            className="flex-1"
          />
        ))}
      </View>
      <Controller
        control={control}
        name="currency"
        render={({ field }) => <CurrencySelect value={field.value} onChange={field.onChange} />}
      />
      <View className="mt-1 flex-row flex-wrap gap-3">
        <Button
          variant="secondary"
          label={t('market.filters.reset')}
          onPress={() => onApply(NO_FILTERS)}
          className="grow"
        />
        <Button label={t('market.filters.apply')} onPress={applyFilters} className="grow-[4]" />
      </View>
    </Sheet>
  );
}
