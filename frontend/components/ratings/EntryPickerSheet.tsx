import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSearch } from '../../hooks/search/useSearch';
import type { Schemas } from '../../services/api/types';
import { SearchSheet } from '../search/SearchSheet';
import { SheetResults } from '../search/SheetResults';
import { EmptyState } from '../ui/EmptyState';

type ChoicesProps<Choice> = {
  type: Schemas['SavedEntryType'];
  universityId: string;
  /** These come first until the user types. */
  likelyChoices: Choice[];
  excludedIds?: string[];
  renderChoice: (choice: Choice | Schemas['EntrySummary']) => ReactElement;
};

type EntryPickerSheetProps<Choice> = ChoicesProps<Choice> & {
  title: string;
  /** Offers to add an entry that is missing; receives the typed text. */
  onAdd?: (text: string) => void;
  onClose: () => void;
};

/** A sheet that searches one university's professors or courses. */
export function EntryPickerSheet<Choice extends { id: string }>({
  title,
  onAdd,
  onClose,
  ...choicesProps
}: EntryPickerSheetProps<Choice>): ReactElement {
  const { t } = useTranslation();
  const { type } = choicesProps;
  return (
    <SearchSheet
      title={title}
      placeholder={t(`ratings.list.search.${type}`)}
      renderResults={(text) => <Choices text={text} {...choicesProps} />}
      suggestion={onAdd && { subtitle: t(`ratings.list.add.${type}`), onPress: onAdd }}
      onClose={onClose}
    />
  );
}

function Choices<Choice extends { id: string }>({
  text,
  type,
  universityId,
  likelyChoices,
  excludedIds = [],
  renderChoice,
}: ChoicesProps<Choice> & { text: string }): ReactElement {
  const { t } = useTranslation();
  const query = useSearch(text, { type, universityId });
  const candidates = [...(text ? [] : likelyChoices), ...(query.data ?? [])];
  const choices = candidates.filter(
    ({ id }, index) => !excludedIds.includes(id) && candidates.findIndex((other) => other.id === id) === index,
  );
  return (
    <SheetResults
      query={query}
      items={choices}
      renderItem={renderChoice}
      empty={<EmptyState icon="search" title={t(text ? 'search.noMatchesTitle' : `ratings.list.empty.${type}`)} />}
    />
  );
}
