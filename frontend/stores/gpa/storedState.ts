import type { GpaRecord, GpaScale, QueuedEdit } from '../../utils/gpa/types';
import type { RejectedEdit } from './rejections';

const FORMAT_VERSION = 1;

/** One value under one key, so that a write acknowledges edits and replaces the record atomically. */
export type StoredState = {
  /** The server's latest record; for a guest, the only record. */
  base: GpaRecord;
  /** False until `base` has come from the server once. */
  hasFetched: boolean;
  queue: QueuedEdit[];
  rejections: RejectedEdit[];
};

export function createInitialState(scale: GpaScale): StoredState {
  return { base: { scale, terms: [] }, hasFetched: false, queue: [], rejections: [] };
}

export function serializeState(state: StoredState): string {
  return JSON.stringify({ version: FORMAT_VERSION, ...state });
}

/** A new format adds a migration here. An unknown one throws, so that it is never overwritten. */
export function parseState(text: string): StoredState {
  const { version, ...state }: StoredState & { version: number } = JSON.parse(text);
  if (version !== FORMAT_VERSION) throw new Error(`GPA storage has version ${version}, expected ${FORMAT_VERSION}`);
  return state;
}
