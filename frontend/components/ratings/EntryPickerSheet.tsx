import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { api } from '../../services/api/client';
import { limits } from '../../services/api/limits.gen';
import type { Schemas } from '../../services/api/types';
import { Button } from '../ui/Button';
import { QueryFallback } from '../ui/QueryFallback';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';
import { RowsSkeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';

type EntrySummary = Schemas['EntrySummary'];

type EntrySearchProps<Choice> = {
  type: Schemas['SavedEntryType'];
  universityId: string;
  /** The likeliest choices. They come first until the user types. */
  suggestions: Choice[];
  excludedIds?: string[];
  renderChoice: (choice: Choice | EntrySummary) => ReactElement;
  /** Offers to add an entry that is missing; receives the search text. */
  onAdd?: (text: string) => void;
};

type EntryPickerSheetProps<Choice> = EntrySearchProps<Choice> & { title: string; onClose: () => void };

/** A sheet that searches one university's professors or courses. */
export function EntryPickerSheet<Choice extends { id: string }>({
  title,
  onClose,
  ...searchProps
}: EntryPickerSheetProps<Choice>): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <EntrySearch {...searchProps} />
    </Sheet>
  );
}

/** Holds the search text inside the sheet, whose portal delivers props one render late and would reset the input. */
function EntrySearch<Choice extends { id: string }>({
  type,
  universityId,
  suggestions,
  excludedIds = [],
  renderChoice,
  onAdd,
}: EntrySearchProps<Choice>): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  const query = useQuery({
    queryKey: ['entries', 'picker', universityId, type, searchText],
    queryFn: ({ signal }) => api.get('/search', { query: { q: searchText, type, universityId }, signal }),
    placeholderData: (previousPage) => previousPage,
    staleTime: 0,
    meta: { isTransient: true },
  });
  const candidates = [...(searchText ? [] : suggestions), ...(query.data?.items ?? [])];
  const choices = candidates.filter(
    ({ id }, index) => !excludedIds.includes(id) && candidates.findIndex((other) => other.id === id) === index,
  );

  return (
    <>
      <SearchField
        value={text}
        onChangeText={setText}
        placeholder={t(`ratings.list.search.${type}`)}
        maxLength={limits.SearchText.maxLength}
      />
      {onAdd && (
        <Button
          variant="secondary"
          isCompact
          icon="add"
          label={t(`ratings.list.add.${type}`)}
          onPress={() => onAdd(text.trim())}
        />
      )}
      <View className="min-h-72">
        {choices.map((choice) => (
          <View key={choice.id}>{renderChoice(choice)}</View>
        ))}
        {!query.data && choices.length === 0 && (
          <QueryFallback query={query} skeleton={<RowsSkeleton rowCount={3} />} />
        )}
        {query.data && choices.length === 0 && (
          <Text tone="muted" align="center" className="py-8">
            {t(searchText ? 'ratings.list.noMatches' : `ratings.list.empty.${type}`)}
          </Text>
        )}
      </View>
    </>
  );
}
