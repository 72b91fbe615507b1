import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EntryRow } from '../../../components/search/EntryRow';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Header } from '../../../components/ui/Header';
import { QueryFallback } from '../../../components/ui/QueryFallback';
import { ScrollScreen } from '../../../components/ui/ScrollScreen';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { RowsSkeleton } from '../../../components/ui/Skeleton';
import { useRefreshControl } from '../../../components/ui/useRefreshControl';
import { savedEntryTypeValues } from '../../../services/api/schema.gen';
import { openRatingsTab } from '../../../services/ratings/navigation';
import { prefetchSavedEntries, savedEntriesQuery } from '../../../services/ratings/saved';

export function SavedScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useQuery(savedEntriesQuery);
  const refreshControl = useRefreshControl(query.refetch);
  const entries = query.data;

  useEffect(() => {
    const controller = new AbortController();
    void prefetchSavedEntries(entries ?? [], controller.signal);
    return () => controller.abort();
  }, [entries]);

  const sections = savedEntryTypeValues
    .map((type) => ({ type, items: entries?.filter((entry) => entry.type === type) ?? [] }))
    .filter(({ items }) => items.length > 0);
  return (
    <ScrollScreen
      header={<Header title={t('ratings.saved.title')} />}
      savedAt={query.dataUpdatedAt}
      refreshControl={refreshControl}
    >
      {!entries && <QueryFallback query={query} skeleton={<RowsSkeleton />} />}
      {entries?.length === 0 && (
        <EmptyState
          icon="bookmark"
          title={t('ratings.saved.emptyTitle')}
          message={t('ratings.saved.emptyMessage')}
          action={{ label: t('ratings.saved.browse'), onPress: openRatingsTab }}
        />
      )}
      {sections.map(({ type, items }) => (
        <View key={type}>
          <SectionHeader title={t(`ratings.${type}s`)} />
          {items.map((entry) => (
            <EntryRow key={entry.id} entry={entry} />
          ))}
        </View>
      ))}
    </ScrollScreen>
  );
}
