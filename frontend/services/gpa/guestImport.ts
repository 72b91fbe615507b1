import { i18n } from '../../locales/i18n';
import type { ReplicaState } from '../../stores/gpa/GpaReplica';
import { getReplicas } from '../../stores/gpa/replicas';
import { askConfirmation, showMenu, showToast } from '../../stores/overlays';
import { formatGpa } from '../../utils/gpa/formatGpa';
import { exceedsLimits } from '../../utils/gpa/limits';
import { planImport } from '../../utils/gpa/planImport';
import { applyEdits, EMPTY_RECORD, isRecordEmpty } from '../../utils/gpa/record';
import { findStartingOverlap, planExclusion } from '../../utils/gpa/startingOverlap';
import type { GpaTerm } from '../../utils/gpa/types';
import { editGpa } from './edits';

/** An import needs the account's own record, to leave out what that already has. */
export function canImport(guest: ReplicaState, account: ReplicaState): boolean {
  return account.hasFetched && !isRecordEmpty(guest.record);
}

/** Adds the guest's record to the account, and asks first when a starting GPA may cover some of the terms. */
export async function importGuestRecord(): Promise<void> {
  const { current, guest } = getReplicas();
  const overlap = findStartingOverlap(guest.getState().record, current.getState().record);
  if (!overlap) return mergeGuestRecord([]);

  const { starting, terms } = overlap;
  showMenu({
    title: i18n.t('gpa.import.overlapTitle'),
    subtitle: i18n.t('gpa.import.overlapMessage', {
      gpa: formatGpa(starting.gpa),
      credits: i18n.t('gpa.creditCount', { count: starting.credits }),
    }),
    actions: [
      { label: i18n.t('gpa.import.overlapNone'), onPress: () => mergeGuestRecord([]) },
      ...terms.map(({ name }, index) => ({
        label: i18n.t('gpa.import.overlapThrough', { name }),
        onPress: () => mergeGuestRecord(terms.slice(0, index + 1)),
      })),
    ],
  });
}

async function mergeGuestRecord(coveredTerms: GpaTerm[]): Promise<void> {
  const { current, guest } = getReplicas();
  if (!canImport(guest.getState(), current.getState())) return;
  const { record } = current.getState();
  const edits = planImport(guest.getState().record, record);
  const merged = applyEdits(record, edits);
  if (exceedsLimits(merged)) return showToast({ message: i18n.t('gpa.import.tooLarge'), tone: 'error' });

  await editGpa(...edits, ...planExclusion(coveredTerms, merged));
  // The guest's copy goes only once the account's queue is in storage. Importing again adds nothing.
  if (current.getState().hasWriteFailed) return;
  await guest.save({ base: EMPTY_RECORD });
  showToast({ message: i18n.t('gpa.import.done'), tone: 'success' });
}

export async function offerGuestImport(): Promise<void> {
  const { current, guest } = getReplicas();
  if (!canImport(guest.getState(), current.getState())) return;
  const isConfirmed = await askConfirmation({
    title: i18n.t('gpa.import.title'),
    message: i18n.t('gpa.import.message'),
    confirmLabel: i18n.t('gpa.import.confirm'),
  });
  if (isConfirmed) await importGuestRecord();
}

export async function discardGuestRecord(): Promise<void> {
  const isConfirmed = await askConfirmation({
    title: i18n.t('gpa.import.discardTitle'),
    message: i18n.t('gpa.import.discardMessage'),
    confirmLabel: i18n.t('common.delete'),
    isDestructive: true,
  });
  if (isConfirmed) await getReplicas().guest.save({ base: EMPTY_RECORD });
}
