import type { GpaServer } from '../../stores/gpa/GpaReplica';
import { getAccountId } from '../../stores/session';
import type { GpaBatchResult, GpaRecord, QueuedEdit } from '../../utils/gpa/types';
import { api } from '../api/client';
import { hasErrorCode } from '../api/errors';

/** Returns `/gpa/terms` for one account. It refuses to send while another account's token is in use. */
export function createGpaServer(accountId: string): GpaServer {
  function assertSignedIn(): void {
    if (getAccountId() !== accountId) throw new Error(`account ${accountId} is no longer signed in`);
  }

  async function fetchRecord(): Promise<GpaRecord> {
    assertSignedIn();
    return api.get('/gpa/terms');
  }

  async function sendEdits(operations: QueuedEdit[]): Promise<GpaBatchResult> {
    assertSignedIn();
    try {
      return await api.put('/gpa/terms', { body: { operations } });
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_input')) throw error;
      return isolateInvalidEdits(operations);
    }
  }

  /** One edit that violates the contract gets its whole batch refused, so the batch is bisected. */
  async function isolateInvalidEdits(edits: QueuedEdit[]): Promise<GpaBatchResult> {
    if (edits.length === 1) {
      const rejections = edits.map(({ id }) => ({ operationId: id, code: 'invalid_operation' as const }));
      return { record: await fetchRecord(), rejections };
    }
    const middleIndex = Math.floor(edits.length / 2);
    const first = await sendEdits(edits.slice(0, middleIndex));
    const second = await sendEdits(edits.slice(middleIndex));
    return { record: second.record, rejections: [...first.rejections, ...second.rejections] };
  }

  return { fetchRecord, sendEdits };
}
