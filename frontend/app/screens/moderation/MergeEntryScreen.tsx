import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MergeTargetRow } from '../../../components/moderation/MergeTargetRow';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Header } from '../../../components/ui/Header';
import { Notice } from '../../../components/ui/Notice';
import { PagedList } from '../../../components/ui/PagedList';
import { Screen } from '../../../components/ui/Screen';
import { SearchField } from '../../../components/ui/SearchField';
import { useMergeTargets } from '../../../hooks/moderation/queries';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { limits } from '../../../services/api/limits.gen';
import type { Schemas } from '../../../services/api/types';
import { mergeIfConfirmed } from '../../../services/moderation/decisions';
import type { MergeSource } from '../../../services/moderation/report';
import { formatEntryName } from '../../../services/ratings/labels';

export function MergeEntryScreen({ route: { params: source } }: StaticScreenProps<MergeSource>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState(source.name.slice(0, limits.SearchText.maxLength));
  const query = useMergeTargets(source, useDebouncedValue(searchText));
  const merge = useMutation({
    mutationFn: (target: Schemas['EntrySummary']) =>
      mergeIfConfirmed(source.type, source, { id: target.id, name: formatEntryName(target) }),
  });

  function startMerge(target: Schemas['EntrySummary']): void {
    merge.mutate(target, { onSuccess: (isMerged) => isMerged && navigation.isFocused() && navigation.goBack() });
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
      <PagedList
        query={query}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => (
          <View className="border-b border-outline py-1">
            <MergeTargetRow entry={item} onMerge={() => startMerge(item)} />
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
    </Screen>
  );
}
