import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipRow } from '../../../components/ratings/ChipRow';
import { EntryRow } from '../../../components/search/EntryRow';
import { MenuChip } from '../../../components/ratings/MenuChip';
import { UpdatingIndicator } from '../../../components/search/UpdatingIndicator';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Header } from '../../../components/ui/Header';
import { PagedList } from '../../../components/ui/PagedList';
import { Screen } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { DEFAULT_RANKING_FILTERS, useRanking } from '../../../hooks/ratings/useRanking';
import { getLocalizedName } from '../../../locales/format';
import { entrySortValues } from '../../../services/api/schema.gen';
import type { Schemas } from '../../../services/api/types';
import { openSuggestEntry } from '../../../services/catalog/suggest';
import { buildEntryQuery } from '../../../services/ratings/entries';
import { formatDepartment } from '../../../services/ratings/labels';
import { MAX_COMPACT_FONT_SCALE } from '../../../theme/typography';

type UniversityEntriesScreenProps = StaticScreenProps<{ id: string; type: Schemas['SavedEntryType'] }>;

function renderEntry({ item }: { item: Schemas['EntrySummary'] }): ReactElement {
  return <EntryRow entry={item} showsUniversity={false} />;
}

/** All professors, or all courses, of a university. */
export function UniversityEntriesScreen({ route: { params } }: UniversityEntriesScreenProps): ReactElement {
  const { t } = useTranslation();
  const { id, type } = params;
  const [filters, setFilters] = useState(DEFAULT_RANKING_FILTERS);
  const { query, departments } = useRanking(id, type, filters);
  const university = useQuery(buildEntryQuery('university', id)).data;
  const addEntry = { label: t(`ratings.list.add.${type}`), onPress: () => openSuggestEntry({ type, university }) };
  const departmentOptions = [
    { value: undefined, label: t('ratings.list.allDepartments') },
    ...departments.map((value) => ({ value, label: type === 'professor' ? formatDepartment(value) : value })),
  ];

  const isEmpty = query.data?.length === 0 && departments.length === 0;
  const isWeighted = Boolean(query.data?.[0]?.reviewCount) && (filters.sort === 'top' || filters.sort === 'easiest');

  const header = (
    <Header>
      <Text variant="heading" role="heading" align="center" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {t(`ratings.${type}s`)}
      </Text>
      <Text
        variant="caption"
        tone="muted"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {university ? getLocalizedName(university) : ' '}
      </Text>
    </Header>
  );
  return (
    <Screen header={header} savedAt={query.dataUpdatedAt}>
      {!isEmpty && (
        <View className="px-5 pb-1">
          <ChipRow>
            <MenuChip
              title={t('ratings.list.sortBy')}
              icon="swap-vertical"
              options={entrySortValues.map((value) => ({ value, label: t(`ratings.list.sorts.${value}`) }))}
              value={filters.sort}
              onChange={(sort) => setFilters({ ...filters, sort })}
            />
            {departments.length > 0 && (
              <MenuChip
                title={t('ratings.list.department')}
                icon="library-outline"
                options={departmentOptions}
                value={filters.department}
                onChange={(department) => setFilters({ ...filters, department })}
              />
            )}
          </ChipRow>
        </View>
      )}
      <View className="flex-1">
        <PagedList
          // A new order starts at the top.
          key={JSON.stringify(filters)}
          query={query}
          keyExtractor={(entry) => entry.id}
          renderItem={renderEntry}
          ListHeaderComponent={
            isWeighted ? (
              <Text variant="caption" tone="muted">
                {t('ratings.list.weightingHint')}
              </Text>
            ) : null
          }
          empty={
            <EmptyState
              icon="school"
              title={t(`ratings.list.empty.${type}`)}
              message={t('ratings.list.emptyHint')}
              action={addEntry}
            />
          }
          footer={
            query.data?.length ? <Button {...addEntry} variant="secondary" icon="add" className="mt-5" /> : undefined
          }
        />
        <UpdatingIndicator query={query} />
      </View>
    </Screen>
  );
}
