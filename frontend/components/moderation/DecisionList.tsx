import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDecisions } from '../../hooks/moderation/queries';
import { Chip } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { PagedList } from '../ui/PagedList';
import { CardsSkeleton } from './CardsSkeleton';
import { DecisionCard } from './DecisionCard';

export function DecisionList(): ReactElement {
  const { t } = useTranslation();
  const [onlySuspensions, setOnlySuspensions] = useState(false);
  const query = useDecisions(onlySuspensions);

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
          <Chip
            label={t('moderation.log.all')}
            isSelected={!onlySuspensions}
            onPress={() => setOnlySuspensions(false)}
          />
          <Chip
            label={t('moderation.log.suspensions')}
            isSelected={onlySuspensions}
            onPress={() => setOnlySuspensions(true)}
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
