import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { saveRecentSearch } from '../../hooks/search/useRecentSearches';
import type { EntryQuery } from '../../hooks/search/useSearch';
import type { Schemas } from '../../services/api/types';
import { openEntry } from '../../services/search/openEntry';
import { hasFilters, type SearchFilters } from '../../utils/search/filters';
import { EmptyState } from '../ui/EmptyState';
import { PagedList } from '../ui/PagedList';
import { SectionHeader } from '../ui/SectionHeader';
import { EntryRow } from './EntryRow';
import { RecentSearches } from './RecentSearches';
import { SuggestCard } from './SuggestCard';
import { UpdatingIndicator } from './UpdatingIndicator';

type Entry = Schemas['EntrySummary'];

type EntryListProps = {
  query: EntryQuery;
  /** The searched text; empty in the start state. */
  text: string;
  filters: SearchFilters;
  heading: { title: string; subtitle?: string };
  showsUniversity: boolean;
  onSearch: (text: string) => void;
  onClearFilters: () => void;
  onSuggest: () => void;
};

/** The results of the Ratings tab, or its start state. */
export function EntryList({
  query,
  text,
  filters,
  heading,
  showsUniversity,
  onSearch,
  onClearFilters,
  onSuggest,
}: EntryListProps): ReactElement {
  const { t } = useTranslation();
  const list = useRef<FlashListRef<Entry>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [text, filters]);

  // The handler reads the text from a ref, so that a new text re-renders no row that stays in the results.
  const currentText = useRef(text);
  useEffect(() => {
    currentText.current = text;
  }, [text]);
  const openResult = useCallback((entry: Entry): void => {
    Keyboard.dismiss();
    void saveRecentSearch(currentText.current);
    openEntry(entry);
  }, []);

  function renderEmpty(): ReactElement {
    if (!text) return <EmptyState icon="star" title={t('search.noEntriesTitle')} message={t('search.noEntries')} />;
    const isFiltered = hasFilters(filters);
    return (
      <EmptyState
        icon="search"
        title={t('search.noMatchesTitle')}
        message={t(isFiltered ? 'search.noFilteredMatches' : 'search.noMatches')}
        action={isFiltered ? { label: t('search.clearFilters'), onPress: onClearFilters } : undefined}
      />
    );
  }

  const startHeader = (
    <View className="gap-3 pt-2">
      <RecentSearches onSearch={onSearch} />
      {query.data?.length ? <SectionHeader {...heading} /> : null}
    </View>
  );
  return (
    <View className="flex-1">
      <PagedList
        ref={list}
        query={query}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => <EntryRow entry={item} showsUniversity={showsUniversity} onPress={openResult} />}
        ListHeaderComponent={text ? undefined : startHeader}
        empty={renderEmpty()}
        footer={<SuggestCard subtitle={t('search.suggestEntry')} onPress={onSuggest} />}
      />
      <UpdatingIndicator query={query} />
    </View>
  );
}
