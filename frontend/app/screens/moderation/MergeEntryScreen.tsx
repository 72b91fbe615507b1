import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MergeTargetRow } from '../../../components/moderation/MergeTargetRow';
import { UpdatingIndicator } from '../../../components/search/UpdatingIndicator';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Header } from '../../../components/ui/Header';
import { Notice } from '../../../components/ui/Notice';
import { PagedList } from '../../../components/ui/PagedList';
import { Screen } from '../../../components/ui/Screen';
import { SearchField } from '../../../components/ui/SearchField';
import { useMergeTargets } from '../../../hooks/moderation/queries';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { limits } from '../../../services/api/limits.gen';
import type { MergeSource } from '../../../services/moderation/merge';

export function MergeEntryScreen({ route: { params: source } }: StaticScreenProps<MergeSource>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState(source.name.slice(0, limits.SearchText.maxLength));
  const query = useMergeTargets(source, useDebouncedValue(searchText.trim()));

  function closeScreen(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen header={<Header title={t('moderation.merge.title')} isForm />}>
      <View className="px-5 pb-3 pt-1">
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          maxLength={limits.SearchText.maxLength}
          placeholder={t('moderation.merge.search')}
        />
      </View>
      <View className="flex-1">
        <PagedList
          query={query}
          keyExtractor={(entry) => entry.id}
          renderItem={({ item }) => (
            // The key keeps a recycled cell from showing another entry's pending merge.
            <View key={item.id} className="border-b border-outline py-1">
              <MergeTargetRow entry={item} source={source} onMerged={closeScreen} />
            </View>
          )}
          ListHeaderComponent={
            <View className="pb-2">
              <Notice icon="git-merge" title={source.name} message={t('moderation.merge.explanation')} />
            </View>
          }
          empty={
            <EmptyState
              icon="search"
              title={t('moderation.merge.emptyTitle')}
              message={t('moderation.merge.emptyMessage')}
              action={searchText ? { label: t('common.seeAll'), onPress: () => setSearchText('') } : undefined}
            />
          }
        />
        <UpdatingIndicator query={query} />
      </View>
    </Screen>
  );
}
