import { type ReactElement, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { limits } from '../../services/api/limits.gen';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';
import { SuggestCard } from './SuggestCard';

type SheetSearchProps = {
  placeholder: string;
  /** Receives the trimmed text after each pause in typing. */
  renderResults: (searchText: string) => ReactElement;
  /** Ends the results with "Can't find it?". */
  suggestion?: { subtitle: string; onPress: (typedText: string) => void };
};

type SearchSheetProps = SheetSearchProps & { title: string; onClose: () => void };

/** A full-height sheet with a search field, open while it is mounted. */
export function SearchSheet({ title, onClose, ...searchProps }: SearchSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <SheetSearch {...searchProps} />
    </Sheet>
  );
}

/** Holds the text inside the sheet, whose portal delivers props one render late and would reset the input. */
function SheetSearch({ placeholder, renderResults, suggestion }: SheetSearchProps): ReactElement {
  const { height } = useWindowDimensions();
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedValue(typedText.trim());
  const results = useMemo(() => renderResults(searchText), [renderResults, searchText]);
  return (
    // A full height keeps the sheet still while the number of results changes.
    <View className="gap-1" style={{ minHeight: height }}>
      <SearchField
        placeholder={placeholder}
        value={typedText}
        onChangeText={setTypedText}
        maxLength={limits.SearchText.maxLength}
      />
      <View>{results}</View>
      {suggestion && (
        <SuggestCard subtitle={suggestion.subtitle} onPress={() => suggestion.onPress(typedText.trim())} />
      )}
    </View>
  );
}
