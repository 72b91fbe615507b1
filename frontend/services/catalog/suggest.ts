import { StackActions } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { runAsStudent, runSignedIn } from '../account/access';
import type { Schemas } from '../api/types';
import { navigationRef } from '../navigation';
import { openEntry } from '../search/openEntry';

export type ChosenEntry = { id: string; type: Schemas['EntryType']; name: string; nameAr?: string; code?: string };

export type SuggestEntryParams = {
  type?: Schemas['EntryType'];
  name?: string;
  university?: { id: string; name: string; nameAr?: string };
  /** Set when another form waits for the entry. The type and the university are then fixed. */
  callbackId?: string;
};

type SuggestEntryOptions = Omit<SuggestEntryParams, 'callbackId'> & {
  /** Receives the new entry, or the duplicate that the user picked. Without it, that entry's screen opens. */
  onChosen?: (entry: ChosenEntry) => void;
};

// Route params must be serializable, so they hold a callback's ID.
const callbacks = new Map<string, (entry: ChosenEntry) => void>();

/** Needs no finished profile, because onboarding opens it. */
export function openSuggestEntry({ onChosen, ...prefilled }: SuggestEntryOptions): void {
  const params: SuggestEntryParams = prefilled;
  if (onChosen) {
    params.callbackId = randomUUID();
    callbacks.set(params.callbackId, onChosen);
  }
  // A push, because the form's university picker can open a second Suggest Entry above it.
  runSignedIn(() => navigationRef.dispatch(StackActions.push('SuggestEntry', params)));
}

/** Hands entry to the form that waits for it, or else opens it. */
export function deliverChosenEntry(entry: ChosenEntry, callbackId = ''): void {
  const callback = callbacks.get(callbackId) ?? openEntry;
  callbacks.delete(callbackId);
  callback(entry);
}

export function openSuggestCorrection({ type, id }: { type: Schemas['EntryType']; id: string }): void {
  runAsStudent(() => navigationRef.navigate('SuggestCorrection', { type, id }));
}
