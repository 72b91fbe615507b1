import { getReplicaState } from './replicas';

export function hasUnsyncedGpaEdits(): boolean {
  return getReplicaState('current').queue.length > 0;
}
