import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useIsReadOnly } from '../../hooks/account/useIsReadOnly';
import { mergeIfConfirmed, type MergeOperand } from '../../hooks/moderation/decisionWrites';
import type { Schemas } from '../../services/api/types';
import { formatEntryName } from '../../services/ratings/labels';
import { formatEntryDetails } from '../../services/search/entryDetails';
import { useTheme } from '../../theme/ThemeProvider';
import { joinDetails } from '../../utils/text';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type MergeTargetRowProps = {
  entry: Schemas['EntrySummary'];
  /** The entry to merge into this one. Absent for a university, which cannot be merged. */
  source?: MergeOperand;
  onMerged?: () => void;
};

export function MergeTargetRow({ entry, source, onMerged }: MergeTargetRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const name = formatEntryName(entry);
  const merge = useMutation({
    mutationFn: (mergedEntry: MergeOperand) => mergeIfConfirmed(entry.type, mergedEntry, { id: entry.id, name }),
    onSuccess: (isMerged) => isMerged && onMerged?.(),
  });
  const isDisabled = useIsReadOnly() || merge.isPending;
  const tone = isDisabled ? 'muted' : 'link';

  return (
    <View className="min-h-14 flex-row flex-wrap items-center gap-x-3 py-1.5">
      <View className="min-w-[55%] flex-1">
        <Text weight="medium">{name}</Text>
        <Text variant="caption" tone="muted">
          {joinDetails(formatEntryDetails(entry, false), t('ratings.reviewCount', { count: entry.reviewCount }))}
        </Text>
      </View>
      {source && (
        <Touchable
          aria-label={t('moderation.merge.into', { name })}
          disabled={isDisabled}
          onPress={() => merge.mutate(source)}
          className="min-h-11 flex-row items-center gap-1.5"
        >
          {merge.isPending ? (
            <ActivityIndicator color={colors.muted} aria-hidden />
          ) : (
            <Icon name="git-merge" size={18} tone={tone} />
          )}
          <Text variant="label" tone={tone}>
            {t('moderation.actions.merge')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
