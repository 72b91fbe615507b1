import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import { formatCount } from '../../locales/format';
import type { Schemas } from '../../services/api/types';
import { openSuggestEntry } from '../../services/catalog/suggest';
import { EntryRow } from '../search/EntryRow';
import { Button } from '../ui/Button';
import { QueryFallback } from '../ui/QueryFallback';
import { SectionHeader } from '../ui/SectionHeader';
import { RowsSkeleton } from '../ui/Skeleton';

type RankingPreviewProps = {
  university: Schemas['University'];
  type: Schemas['SavedEntryType'];
  query: PagedQuery<Schemas['EntrySummary']>;
};

const PREVIEW_COUNT = 3;

/** The top professors or courses of a university, with a link to the whole list. */
export function RankingPreview({ university, type, query }: RankingPreviewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t(`ratings.${type}s`);
  const entryCount = university[`${type}Count`];
  if (entryCount === 0) {
    const addButton = (
      <Button
        variant="link"
        label={t(`ratings.list.add.${type}`)}
        onPress={() => openSuggestEntry({ type, university })}
      />
    );
    return <SectionHeader title={title} subtitle={t(`ratings.list.empty.${type}`)} action={addButton} />;
  }
  const openList = (): void => navigation.navigate('UniversityEntries', { id: university.id, type });
  return (
    <View>
      <SectionHeader
        title={`${title} (${formatCount(entryCount)})`}
        action={<Button variant="link" label={t('common.seeAll')} onPress={openList} />}
      />
      {!query.data && (
        <QueryFallback query={query} skeleton={<RowsSkeleton rowCount={Math.min(entryCount, PREVIEW_COUNT)} />} />
      )}
      {query.data?.slice(0, PREVIEW_COUNT).map((entry) => (
        <EntryRow key={entry.id} entry={entry} showsUniversity={false} />
      ))}
    </View>
  );
}
