import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSearch } from '../../hooks/search/useSearch';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { limits } from '../../services/api/limits.gen';
import { openSuggestEntry } from '../../services/catalog/suggest';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { QueryFallback } from '../ui/QueryFallback';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';
import { RowsSkeleton } from '../ui/Skeleton';
import { SuggestCard } from './SuggestCard';
import { UniversityOption } from './UniversityOption';

export type ChosenUniversity = { id: string; name: string; nameAr?: string };

type UniversitySheetProps = {
  selectedId?: string;
  canSuggest?: boolean;
  onChoose: (university: ChosenUniversity) => void;
  onClose: () => void;
};

/** A search over the universities, open while it is mounted. It closes after a choice. */
export function UniversitySheet(props: UniversitySheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('search.picker.title')} onClose={props.onClose}>
      <UniversitySearch {...props} />
    </Sheet>
  );
}

// The typed text lives inside the sheet, because the sheet's portal passes props one render late.
function UniversitySearch({ selectedId, canSuggest = true, onChoose, onClose }: UniversitySheetProps): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const [text, setText] = useState('');
  const query = useSearch(useDebouncedValue(text.trim()), { type: 'university' });

  const chooseUniversity = useCallback(
    ({ id, name, nameAr }: ChosenUniversity): void => {
      Keyboard.dismiss();
      onClose();
      onChoose({ id, name, nameAr });
    },
    [onChoose, onClose],
  );

  function suggestUniversity(): void {
    onClose();
    openSuggestEntry({ type: 'university', name: text.trim(), onChosen: chooseUniversity });
  }

  return (
    // A full height keeps the sheet still while the number of results changes.
    <View className="gap-1" style={{ minHeight: height * 0.85 }}>
      <SearchField
        placeholder={t('search.picker.placeholder')}
        value={text}
        onChangeText={setText}
        maxLength={limits.SearchText.maxLength}
      />
      {!query.data && <QueryFallback query={query} skeleton={<RowsSkeleton />} />}
      {query.data?.length === 0 && (
        <EmptyState icon="search" title={t('search.noMatchesTitle')} message={t('search.noMatches')} />
      )}
      <View>
        {query.data?.map((university) => (
          <UniversityOption
            key={university.id}
            university={university}
            isSelected={university.id === selectedId}
            onPress={chooseUniversity}
          />
        ))}
      </View>
      {query.hasNextPage && (
        <Button
          variant="link"
          label={t('search.picker.showMore')}
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
      {canSuggest && query.data && <SuggestCard subtitle={t('search.picker.suggest')} onPress={suggestUniversity} />}
    </View>
  );
}
