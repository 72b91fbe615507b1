import { getReplicaState } from './replicas';

/** Storage that could not be read may hold edits too. */
export function hasUnsyncedGpaEdits(): boolean {
  const { queue, loadStatus } = getReplicaState('current');
  return queue.length > 0 || loadStatus === 'failed';
}
