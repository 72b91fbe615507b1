import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getLocalizedName } from '../../locales/format';
import type { Schemas } from '../../services/api/types';
import { formatReviewSummary } from '../../services/ratings/labels';
import { formatEntryDetails } from '../../services/search/entryDetails';
import { openEntry } from '../../services/search/openEntry';
import { joinDetails } from '../../utils/text';
import { Icon } from '../ui/Icon';
import { ScoreBadge } from '../ui/ScoreBadge';
import { StatusLabel } from '../ui/StatusLabel';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type Entry = Schemas['EntrySummary'];

type EntryRowProps = {
  entry: Entry;
  showsUniversity?: boolean;
  /** Opens the entry by default. */
  onPress?: (entry: Entry) => void;
  /** Replaces the chevron. */
  trailing?: ReactNode;
};

export const EntryRow = memo(function EntryRow({
  entry,
  showsUniversity = true,
  onPress = openEntry,
  trailing = <Icon name="chevron-forward" size={18} tone="muted" />,
}: EntryRowProps): ReactElement {
  const { t } = useTranslation();
  const details = joinDetails(entry.code, formatEntryDetails(entry, showsUniversity));
  return (
    <Touchable onPress={() => onPress(entry)} className="flex-row items-center gap-3 border-b border-outline py-3">
      <ScoreBadge score={entry.score} />
      <View className="flex-1">
        <Text variant="label" numberOfLines={2}>
          {getLocalizedName(entry)}
        </Text>
        {details ? (
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {details}
          </Text>
        ) : null}
        {entry.status === 'pending' ? (
          <StatusLabel icon="time-outline" label={t('common.pending')} tone="warning" />
        ) : (
          <Text variant="caption" tone="muted">
            {formatReviewSummary(entry)}
          </Text>
        )}
      </View>
      {trailing}
    </Touchable>
  );
});
