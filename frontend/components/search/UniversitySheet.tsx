import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useSearch } from '../../hooks/search/useSearch';
import { openSuggestEntry } from '../../services/catalog/suggest';
import { EmptyState } from '../ui/EmptyState';
import { SearchSheet } from './SearchSheet';
import { SheetResults } from './SheetResults';
import { UniversityOption } from './UniversityOption';

export type ChosenUniversity = { id: string; name: string; nameAr?: string };

type ChoiceProps = { selectedId?: string; onChoose: (university: ChosenUniversity) => void };
type UniversitySheetProps = ChoiceProps & { canSuggest?: boolean; onClose: () => void };

/** A search over the universities, open while it is mounted. It closes after a choice. */
export function UniversitySheet({
  selectedId,
  canSuggest = true,
  onChoose,
  onClose,
}: UniversitySheetProps): ReactElement {
  const { t } = useTranslation();

  function chooseUniversity({ id, name, nameAr }: ChosenUniversity): void {
    Keyboard.dismiss();
    onClose();
    onChoose({ id, name, nameAr });
  }

  function suggestUniversity(name: string): void {
    onClose();
    openSuggestEntry({ type: 'university', name, onChosen: chooseUniversity });
  }

  return (
    <SearchSheet
      title={t('search.picker.title')}
      placeholder={t('search.picker.placeholder')}
      renderResults={(text) => <UniversityResults text={text} selectedId={selectedId} onChoose={chooseUniversity} />}
      suggestion={canSuggest ? { subtitle: t('search.picker.suggest'), onPress: suggestUniversity } : undefined}
      onClose={onClose}
    />
  );
}

function UniversityResults({ text, selectedId, onChoose }: ChoiceProps & { text: string }): ReactElement {
  const { t } = useTranslation();
  const query = useSearch(text, { type: 'university' });
  return (
    <SheetResults
      query={query}
      items={query.data ?? []}
      renderItem={(university) => (
        <UniversityOption university={university} isSelected={university.id === selectedId} onPress={onChoose} />
      )}
      empty={<EmptyState icon="search" title={t('search.noMatchesTitle')} message={t('search.noMatches')} />}
    />
  );
}
