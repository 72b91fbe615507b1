import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMergeCandidates } from '../../hooks/moderation/queries';
import type { Schemas } from '../../services/api/types';
import { formatEntryName } from '../../services/ratings/labels';
import { Button } from '../ui/Button';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { StatusLabel } from '../ui/StatusLabel';
import { MergeTargetRow } from './MergeTargetRow';

/** The listed entries that a pending one may duplicate. */
export function MergeCandidates({ entry }: { entry: Schemas['EntryPreview'] }): ReactElement {
  const { t } = useTranslation();
  const query = useMergeCandidates(entry);

  if (query.isLoading) {
    return (
      <Skeleton>
        <SkeletonBlock className="h-5 w-1/2 rounded-full" />
      </Skeleton>
    );
  }
  if (!query.data)
    return (
      <Button variant="link" icon="refresh" label={t('moderation.entries.checkDuplicates')} onPress={query.refetch} />
    );
  if (query.data.length === 0)
    return <StatusLabel icon="checkmark-circle" tone="success" label={t('moderation.entries.noDuplicates')} />;

  return (
    <View className="rounded-button bg-surface px-4 pb-1.5 pt-3">
      <StatusLabel icon="copy" tone="warning" label={t('moderation.entries.duplicates')} />
      {query.data.map((duplicate) => (
        <MergeTargetRow
          key={duplicate.id}
          entry={duplicate}
          source={entry.type === 'university' ? undefined : { id: entry.id, name: formatEntryName(entry) }}
        />
      ))}
    </View>
  );
}
