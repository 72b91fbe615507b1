import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import type { Schemas } from '../../services/api/types';
import { Chip } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { PagedList } from '../ui/PagedList';
import { CardsSkeleton } from './CardsSkeleton';
import { DecisionCard } from './DecisionCard';

type DecisionListProps = {
  query: PagedQuery<Schemas['Decision']>;
  onlySuspensions: boolean;
  onFilterChange: (onlySuspensions: boolean) => void;
};

export function DecisionList({ query, onlySuspensions, onFilterChange }: DecisionListProps): ReactElement {
  const { t } = useTranslation();

  return (
    <PagedList
      query={query}
      keyExtractor={(decision) => decision.id}
      renderItem={({ item }) => (
        <View key={item.id} className="pb-3">
          <DecisionCard decision={item} />
        </View>
      )}
      ListHeaderComponent={
        <View className="flex-row flex-wrap gap-x-2 pb-2">
          <Chip label={t('moderation.log.all')} isSelected={!onlySuspensions} onPress={() => onFilterChange(false)} />
          <Chip
            label={t('moderation.log.suspensions')}
            isSelected={onlySuspensions}
            onPress={() => onFilterChange(true)}
          />
        </View>
      }
      skeleton={<CardsSkeleton />}
      empty={
        <EmptyState
          icon={onlySuspensions ? 'lock-open' : 'time'}
          title={t(onlySuspensions ? 'moderation.log.noSuspensions' : 'moderation.log.emptyTitle')}
          message={t('moderation.log.emptyMessage')}
        />
      }
    />
  );
}
