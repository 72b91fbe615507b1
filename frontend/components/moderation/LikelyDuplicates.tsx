import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLikelyDuplicates } from '../../hooks/moderation/queries';
import type { Schemas } from '../../services/api/types';
import { mergeIfConfirmed } from '../../services/moderation/decisions';
import { formatEntryName } from '../../services/ratings/labels';
import { Button } from '../ui/Button';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { StatusLabel } from '../ui/StatusLabel';
import { MergeTargetRow } from './MergeTargetRow';

export function LikelyDuplicates({ entry }: { entry: Schemas['EntryPreview'] }): ReactElement {
  const { t } = useTranslation();
  const { id, type, name, nameAr, code } = entry;
  const query = useLikelyDuplicates(id, {
    type,
    name,
    nameAr,
    code,
    universityId: entry.university?.id,
    country: entry.countryCode || undefined,
  });
  const merge = useMutation({
    mutationFn: (target: Schemas['EntrySummary']) =>
      mergeIfConfirmed(type, { id, name: formatEntryName(entry) }, { id: target.id, name: formatEntryName(target) }),
  });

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
          onMerge={type === 'university' ? undefined : () => merge.mutate(duplicate)}
        />
      ))}
    </View>
  );
}
