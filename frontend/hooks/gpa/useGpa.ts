import { useSelector } from '@legendapp/state/react';
import { useMemo } from 'react';
import type { ReplicaState } from '../../stores/gpa/GpaReplica';
import { getReplicaState } from '../../stores/gpa/replicas';
import { useIsOffline } from '../../stores/network';
import { useUser } from '../../stores/session';
import { isRecordEmpty } from '../../utils/gpa/record';
import { type GpaSummary, summarizeRecord } from '../../utils/gpa/summarizeRecord';
import type { GpaRecord } from '../../utils/gpa/types';

export type Gpa = { record: GpaRecord; summary: GpaSummary };

export function useGpaState(): ReplicaState {
  return useSelector(() => getReplicaState('current'));
}

/** Returns the record of the signed-in account or the guest, with unsynced edits applied, and its figures. */
export function useGpa(): Gpa {
  const { record } = useGpaState();
  return useMemo(() => ({ record, summary: summarizeRecord(record) }), [record]);
}

/** True while storage is read, and while an account's record is on its way to this device for the first time. */
export function useIsGpaLoading(): boolean {
  const { loadStatus, hasFetched, syncStatus, record } = useGpaState();
  const isSignedIn = useUser() !== null;
  const isOffline = useIsOffline();
  if (loadStatus !== 'loaded') return loadStatus === 'loading';
  return isSignedIn && !hasFetched && !isOffline && syncStatus !== 'failed' && isRecordEmpty(record);
}
