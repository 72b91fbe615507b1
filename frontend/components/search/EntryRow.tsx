import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getLocalizedName } from '../../locales/format';
import type { Schemas } from '../../services/api/types';
import { formatReviewSummary } from '../../services/ratings/labels';
import { formatEntryDetails } from '../../services/search/entryDetails';
import { openEntry } from '../../services/search/openEntry';
import { formatScore } from '../../utils/ratings/figures';
import { joinDetails } from '../../utils/text';
import { ScoreRow } from '../ratings/ScoreRow';
import { StatusLabel } from '../ui/StatusLabel';

type Entry = Schemas['EntrySummary'];

type EntryRowProps = {
  entry: Entry;
  showsUniversity?: boolean;
  /** Opens the entry by default. */
  onPress?: (entry: Entry) => void;
};

export const EntryRow = memo(function EntryRow({
  entry,
  showsUniversity = true,
  onPress = openEntry,
}: EntryRowProps): ReactElement {
  const { t } = useTranslation();
  const isPending = entry.status === 'pending';
  const difficulty =
    entry.avgDifficulty !== undefined && t('ratings.difficultyValue', { score: formatScore(entry.avgDifficulty) });
  return (
    <ScoreRow
      score={entry.score}
      title={getLocalizedName(entry)}
      details={[
        joinDetails(entry.code, formatEntryDetails(entry, showsUniversity), difficulty),
        !isPending && formatReviewSummary(entry),
      ]}
      onPress={() => onPress(entry)}
    >
      {isPending && <StatusLabel icon="time-outline" label={t('common.pending')} tone="warning" />}
    </ScoreRow>
  );
});
