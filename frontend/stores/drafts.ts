import { buildAccountKey, listStoredKeys, readStored, removeStored, writeStored } from '../services/storage';
import { getAccountId, GUEST_ACCOUNT_ID, session$ } from './session';

/** Unsent form values, with the idempotency key that every attempt to send these exact values uses. */
export type Draft<Values> = { values: Values; idempotencyKey: string };

const DRAFT_SUFFIX = ':draft:v1';

// Held in memory, so that a form has its draft on the first render.
const drafts = new Map<string, Draft<unknown> | undefined>();

function buildDraftKey(accountId: string, name: string): string {
  return buildAccountKey(accountId, name + DRAFT_SUFFIX);
}

export async function loadDrafts(): Promise<void> {
  const keys = (await listStoredKeys()).filter((key) => key.endsWith(DRAFT_SUFFIX));
  const storedDrafts = await Promise.all(keys.map((key) => readStored<Draft<unknown>>(key)));
  drafts.clear();
  keys.forEach((key, index) => drafts.set(key, storedDrafts[index]));
}

export function getDraft<Values>(accountId: string, name: string): Draft<Values> | undefined {
  return drafts.get(buildDraftKey(accountId, name)) as Draft<Values> | undefined;
}

/** Does nothing for an account that has signed out, whose forms can outlive it by a request or an animation. */
export async function saveDraft<Values>(accountId: string, name: string, draft: Draft<Values>): Promise<void> {
  if (![getAccountId(), session$.expiredAccountId.peek(), GUEST_ACCOUNT_ID].includes(accountId)) return;
  drafts.set(buildDraftKey(accountId, name), draft);
  await writeStored(buildDraftKey(accountId, name), draft);
}

export function removeDraft(accountId: string, name: string): Promise<void> {
  drafts.delete(buildDraftKey(accountId, name));
  return removeStored(buildDraftKey(accountId, name));
}
