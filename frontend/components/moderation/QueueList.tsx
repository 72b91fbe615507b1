import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import type { Schemas } from '../../services/api/types';
import { EmptyState } from '../ui/EmptyState';
import { PagedList } from '../ui/PagedList';
import { CardsSkeleton } from './CardsSkeleton';
import { CorrectionCard } from './CorrectionCard';
import { PendingEntryCard } from './PendingEntryCard';
import { ReportedItemCard } from './ReportedItemCard';

function QueueCard({ item }: { item: Schemas['QueueItem'] }): ReactElement | null {
  const { content, entry, correction } = item;
  if (content) return <ReportedItemCard item={item} content={content} />;
  if (!entry) return null;
  return correction ? <CorrectionCard correction={correction} entry={entry} /> : <PendingEntryCard entry={entry} />;
}

type QueueListProps = { section: Schemas['QueueSection']; query: PagedQuery<Schemas['QueueItem']> };

export function QueueList({ section, query }: QueueListProps): ReactElement {
  const { t } = useTranslation();

  return (
    <PagedList
      query={query}
      keyExtractor={(item) => item.targetId}
      renderItem={({ item }) => (
        // The key keeps a recycled cell from showing another item's pending action.
        <View key={item.targetId} className="pb-3">
          <QueueCard item={item} />
        </View>
      )}
      skeleton={<CardsSkeleton />}
      empty={
        <EmptyState
          icon="checkmark-done"
          title={t('moderation.queue.emptyTitle')}
          message={t(`moderation.queue.emptyMessages.${section}`)}
          action={{ label: t('moderation.queue.refresh'), onPress: query.refetch }}
        />
      }
    />
  );
}
