import { observable } from '@legendapp/state';
import { limits } from '../../services/api/limits.gen';
import { applyEdits, EMPTY_RECORD, removeDeleted } from '../../utils/gpa/record';
import type { GpaBatchResult, GpaEdit, GpaRecord, GpaScale, QueuedEdit } from '../../utils/gpa/types';
import { listRejectedEdits } from './rejections';
import { createInitialState, parseState, serializeState, type StoredState } from './storedState';

const BATCH_SIZE = limits.GpaBatch.operations.maxItems;

export type GpaServer = {
  fetchRecord: () => Promise<GpaRecord>;
  sendEdits: (edits: QueuedEdit[]) => Promise<GpaBatchResult>;
};

export type ReplicaDependencies = {
  /** Performs reads and writes in the order of the calls, as AsyncStorage does. */
  storage: { read: () => Promise<string | null>; write: (text: string) => Promise<void> };
  /** Null for a guest. */
  server: GpaServer | null;
  /** False while the server would refuse every edit. A sync then only fetches. */
  canSendEdits: () => boolean;
  createId: () => string;
  /** The scale to show while nothing is stored. */
  initialScale: GpaScale;
};

export type ReplicaState = StoredState & {
  loadStatus: 'loading' | 'loaded' | 'failed';
  syncStatus: 'idle' | 'running' | 'failed';
  hasWriteFailed: boolean;
  /** `base` with `queue` applied: what the user sees. */
  record: GpaRecord;
};

export const LOADING_STATE: ReplicaState = {
  ...createInitialState(EMPTY_RECORD.scale),
  record: EMPTY_RECORD,
  loadStatus: 'loading',
  syncStatus: 'idle',
  hasWriteFailed: false,
};

/** One owner's GPA record on this device. An edit leaves the queue only when the server has answered it. */
export class GpaReplica {
  /** Counts the changes of `state`, which stays outside the observable because Legend State mutates what it holds. */
  private readonly version$ = observable(0);
  private state = LOADING_STATE;
  private lastWrite = Promise.resolve();
  private lastSync = Promise.resolve();
  private isSyncPending = false;
  private isClosed = false;

  constructor(private readonly dependencies: ReplicaDependencies) {}

  /** Returns an immutable snapshot. Inside `useSelector` it subscribes to changes. */
  getState(): ReplicaState {
    this.version$.get();
    return this.state;
  }

  async load(): Promise<void> {
    try {
      const text = await this.dependencies.storage.read();
      const stored = text === null ? createInitialState(this.dependencies.initialScale) : parseState(text);
      // A guest's deletions can be undone only until the app restarts.
      const base = this.dependencies.server ? stored.base : removeDeleted(stored.base);
      this.setState({ ...stored, base, record: applyEdits(base, stored.queue), loadStatus: 'loaded' });
    } catch {
      this.setState({ loadStatus: 'failed' });
    }
  }

  /** Applies edits at once, and resolves when their write to storage has succeeded or failed. */
  applyEdits(edits: GpaEdit[]): Promise<void> {
    if (this.state.loadStatus !== 'loaded') throw new Error(`GPA edit while loadStatus is ${this.state.loadStatus}`);
    const { base, queue } = this.state;
    if (!this.dependencies.server) return this.save({ base: applyEdits(base, edits) });
    return this.save({ queue: [...queue, ...edits.map((edit) => ({ ...edit, id: this.dependencies.createId() }))] });
  }

  dismissRejections(): Promise<void> {
    return this.save({ rejections: [] });
  }

  /** Replays the queue, or fetches the record when it is empty. One sync runs at a time; a failure sets `syncStatus`. */
  sync(): Promise<void> {
    const { server } = this.dependencies;
    if (!server || this.isSyncPending) return this.lastSync;
    this.isSyncPending = true;
    this.lastSync = this.lastSync.then(async () => {
      this.isSyncPending = false;
      if (this.isClosed || this.state.loadStatus !== 'loaded') return;
      this.setState({ syncStatus: 'running' });
      try {
        await this.exchangeWithServer(server);
        this.setState({ syncStatus: 'idle' });
      } catch {
        this.setState({ syncStatus: 'failed' });
      }
    });
    return this.lastSync;
  }

  /** Stops further requests and writes, and resolves when the last write has finished. */
  close(): Promise<void> {
    this.isClosed = true;
    return this.lastWrite;
  }

  /** Writes the state with `changes` applied. With no changes it retries a failed write. */
  save(changes: Partial<StoredState> = {}): Promise<void> {
    if (this.isClosed) return this.lastWrite;
    const { base, hasFetched, queue, rejections } = { ...this.state, ...changes };
    this.setState({ ...changes, record: applyEdits(base, queue) });
    const text = serializeState({ base, hasFetched, queue, rejections });
    this.lastWrite = this.dependencies.storage.write(text).then(
      () => this.setState({ hasWriteFailed: false }),
      () => this.setState({ hasWriteFailed: true }),
    );
    return this.lastWrite;
  }

  private async exchangeWithServer(server: GpaServer): Promise<void> {
    const hasEditsToSend = (): boolean => this.state.queue.length > 0 && this.dependencies.canSendEdits();
    if (!hasEditsToSend()) await this.save({ base: await server.fetchRecord(), hasFetched: true });
    while (hasEditsToSend() && !this.isClosed) {
      const batch = this.state.queue.slice(0, BATCH_SIZE);
      const result = await server.sendEdits(batch);
      await this.save({
        base: result.record,
        hasFetched: true,
        queue: this.state.queue.slice(batch.length),
        rejections: [...this.state.rejections, ...listRejectedEdits(batch, result, this.state.record)],
      });
    }
  }

  private setState(changes: Partial<ReplicaState>): void {
    this.state = { ...this.state, ...changes };
    this.version$.set((version) => version + 1);
  }
}
