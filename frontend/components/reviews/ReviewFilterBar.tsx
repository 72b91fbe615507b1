import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { reviewSortValues } from '../../services/api/schema.gen';
import type { Entry } from '../../services/ratings/entries';
import type { ReviewFilters } from '../../services/reviews/reviews';
import { ChipRow } from '../ratings/ChipRow';
import { MenuChip } from '../ratings/MenuChip';
import { Chip } from '../ui/Chip';
import { SectionHeader } from '../ui/SectionHeader';

type ReviewFilterBarProps = { entry: Entry; filters: ReviewFilters; onChange: (filters: ReviewFilters) => void };

export function ReviewFilterBar({ entry, filters, onChange }: ReviewFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const courses = entry.type === 'professor' && entry.courses.length > 1 ? entry.courses : [];
  const sortMenu = (
    <MenuChip
      title={t('ratings.list.sortBy')}
      icon="swap-vertical"
      options={reviewSortValues.map((value) => ({ value, label: t(`reviews.sorts.${value}`) }))}
      value={filters.sort}
      onChange={(sort) => onChange({ ...filters, sort })}
    />
  );
  return (
    <View className="pb-2">
      <SectionHeader
        title={t('reviews.title')}
        subtitle={t('ratings.reviewCount', { count: entry.reviewCount })}
        action={sortMenu}
      />
      <ChipRow>
        <Chip
          label={t('reviews.verifiedOnly')}
          icon="shield-checkmark-outline"
          isSelected={Boolean(filters.isVerified)}
          onPress={() => onChange({ ...filters, isVerified: filters.isVerified ? undefined : true })}
        />
        {courses.map(({ id, code }) => (
          <Chip
            key={id}
            label={code}
            isSelected={filters.courseId === id}
            onPress={() => onChange({ ...filters, courseId: filters.courseId === id ? undefined : id })}
          />
        ))}
      </ChipRow>
    </View>
  );
}
