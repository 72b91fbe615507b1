import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsReadOnly } from '../../hooks/account/useIsReadOnly';
import type { Schemas } from '../../services/api/types';
import { formatEntryName } from '../../services/ratings/labels';
import { formatEntryDetails } from '../../services/search/entryDetails';
import { joinDetails } from '../../utils/text';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type MergeTargetRowProps = {
  entry: Schemas['EntrySummary'];
  /** Absent for a university, which cannot be merged. */
  onMerge?: () => void;
};

export function MergeTargetRow({ entry, onMerge }: MergeTargetRowProps): ReactElement {
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnly();
  const name = formatEntryName(entry);

  return (
    <View className="min-h-14 flex-row items-center gap-3 py-1.5">
      <View className="flex-1">
        <Text weight="medium">{name}</Text>
        <Text variant="caption" tone="muted">
          {joinDetails(formatEntryDetails(entry, false), t('ratings.reviewCount', { count: entry.reviewCount }))}
        </Text>
      </View>
      {onMerge && (
        <Touchable
          aria-label={t('moderation.merge.into', { name })}
          disabled={isReadOnly}
          onPress={onMerge}
          className="min-h-11 flex-row items-center gap-1.5"
        >
          <Icon name="git-merge" size={18} tone={isReadOnly ? 'muted' : 'link'} />
          <Text variant="label" tone={isReadOnly ? 'muted' : 'link'}>
            {t('moderation.actions.merge')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
