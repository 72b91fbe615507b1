import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EntryList } from '../../../components/search/EntryList';
import { SearchFilterBar } from '../../../components/search/SearchFilterBar';
import { TabHeader } from '../../../components/ui/Header';
import { IconButton } from '../../../components/ui/IconButton';
import { Screen } from '../../../components/ui/Screen';
import { SearchField } from '../../../components/ui/SearchField';
import { saveRecentSearch } from '../../../hooks/search/useRecentSearches';
import { useSearch } from '../../../hooks/search/useSearch';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { getLocalizedName } from '../../../locales/format';
import { runAsStudent, runSignedIn } from '../../../services/account/access';
import { limits } from '../../../services/api/limits.gen';
import { openSuggestEntry } from '../../../services/catalog/suggest';
import { useUser } from '../../../stores/session';
import type { SearchFilters } from '../../../utils/search/filters';

export function RatingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const university = useUser()?.university;
  const [typedText, setTypedText] = useState('');
  const [filters, setFilters] = useState<SearchFilters>({});
  // "My university" ends with a sign-out or a move to another university.
  if (filters.universityId && filters.universityId !== university?.id)
    setFilters({ ...filters, universityId: undefined });

  const text = useDebouncedValue(typedText.trim());
  const topRatedUniversity = !text && !filters.country && filters.type !== 'university' ? university : undefined;
  const query = useSearch(text, filters, topRatedUniversity?.id);
  const heading = topRatedUniversity
    ? {
        title: t(`search.topRated.${filters.type === 'course' ? 'course' : 'professor'}`),
        subtitle: getLocalizedName(topRatedUniversity),
      }
    : { title: t('search.mostReviewed') };

  function suggestEntry(): void {
    runAsStudent(() => openSuggestEntry({ type: filters.type, name: typedText.trim() }));
  }

  const actions = (
    <>
      <IconButton icon="add" label={t('search.suggestEntry')} onPress={suggestEntry} />
      <IconButton
        icon="bookmark-outline"
        label={t('search.saved')}
        onPress={() => runSignedIn(() => navigation.navigate('Saved'))}
      />
    </>
  );
  return (
    <Screen header={<TabHeader title={t('common.tabs.ratings')} actions={actions} />} savedAt={query.dataUpdatedAt}>
      <View className="gap-2.5 px-5 pb-1">
        <SearchField
          placeholder={t('search.placeholder')}
          value={typedText}
          onChangeText={setTypedText}
          onSubmitEditing={() => saveRecentSearch(typedText)}
          maxLength={limits.SearchText.maxLength}
        />
        <SearchFilterBar filters={filters} onChange={setFilters} />
      </View>
      <EntryList
        query={query}
        text={text}
        filters={filters}
        heading={heading}
        showsUniversity={!topRatedUniversity && !filters.universityId}
        onSearch={setTypedText}
        onClearFilters={() => setFilters({})}
        onSuggest={suggestEntry}
      />
    </Screen>
  );
}
