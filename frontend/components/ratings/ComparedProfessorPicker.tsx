import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRanking } from '../../hooks/ratings/useRanking';
import type { Schemas } from '../../services/api/types';
import { EntryRow } from '../search/EntryRow';
import { EntryPickerSheet } from './EntryPickerSheet';

type ComparedProfessorPickerProps = {
  /** The search covers this professor's university, and starts with their department. */
  colleague: Schemas['Professor'];
  excludedIds: string[];
  onPick: (professor: Schemas['EntrySummary']) => void;
  onClose: () => void;
};

export function ComparedProfessorPicker({
  colleague,
  excludedIds,
  onPick,
  onClose,
}: ComparedProfessorPickerProps): ReactElement {
  const { t } = useTranslation();
  const { universityId, department } = colleague;
  const { query } = useRanking(universityId, 'professor', { sort: 'top', department: department || undefined });
  return (
    <EntryPickerSheet
      title={t('ratings.compare.add')}
      type="professor"
      universityId={universityId}
      likelyChoices={query.data ?? []}
      excludedIds={excludedIds}
      renderChoice={(entry) => <EntryRow entry={entry} showsUniversity={false} onPress={onPick} />}
      onClose={onClose}
    />
  );
}
