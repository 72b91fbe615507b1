import { i18n } from '../../locales/i18n';
import { getReplicas } from '../../stores/gpa/replicas';
import { askConfirmation, showToast } from '../../stores/overlays';
import { exceedsLimits } from '../../utils/gpa/limits';
import { planImport } from '../../utils/gpa/planImport';
import { applyEdits, EMPTY_RECORD, isRecordEmpty } from '../../utils/gpa/record';
import type { ReplicaState } from '../../stores/gpa/GpaReplica';
import { editGpa } from './edits';

/** An import needs the account's own record, to leave out what that already has. */
export function canImport(guest: ReplicaState, account: ReplicaState): boolean {
  return account.hasFetched && !isRecordEmpty(guest.record);
}

export async function importGuestRecord(): Promise<void> {
  const { current, guest } = getReplicas();
  if (!canImport(guest.getState(), current.getState())) return;
  const { record } = current.getState();
  const edits = planImport(guest.getState().record, record);
  if (exceedsLimits(applyEdits(record, edits)))
    return showToast({ message: i18n.t('gpa.import.tooLarge'), tone: 'error' });

  await editGpa(...edits);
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
