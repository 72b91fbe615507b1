import { EMPTY_RECORD } from '../../utils/gpa/record';
import type { GpaRecord, GpaRejectionCode, QueuedEdit } from '../../utils/gpa/types';

const FORMAT_VERSION = 1;

/** An edit that the server refused, with the names that its term and course had on this device. */
export type RejectedEdit = { edit: QueuedEdit; code: GpaRejectionCode; termName: string; courseName: string };

/** One value under one key, so that a write acknowledges edits and replaces the record atomically. */
export type StoredState = {
  /** The server's latest record; for a guest, the only record. */
  base: GpaRecord;
  /** False until `base` has come from the server once. */
  hasFetched: boolean;
  queue: QueuedEdit[];
  rejections: RejectedEdit[];
};

export const INITIAL_STORED_STATE: StoredState = { base: EMPTY_RECORD, hasFetched: false, queue: [], rejections: [] };

export function serializeState(state: StoredState): string {
  return JSON.stringify({ version: FORMAT_VERSION, ...state });
}

/** A new format adds a migration here. An unknown one throws, so that it is never overwritten. */
export function parseState(text: string | null): StoredState {
  if (text === null) return INITIAL_STORED_STATE;
  const { version, ...state }: StoredState & { version: number } = JSON.parse(text);
  if (version !== FORMAT_VERSION) throw new Error(`GPA storage has version ${version}, expected ${FORMAT_VERSION}`);
  return state;
}
