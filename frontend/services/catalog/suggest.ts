import type { Schemas } from '../api/types';

export type ChosenEntry = { id: string; type: Schemas['EntryType']; name: string; nameAr?: string; code?: string };

type SuggestEntryOptions = {
  type?: Schemas['EntryType'];
  name?: string;
  university?: { id: string; name: string; nameAr?: string };
  /** Receives the new entry, or the duplicate that the user picked. Without it, that entry's screen opens. */
  onChosen?: (entry: ChosenEntry) => void;
};

export function openSuggestEntry(_options: SuggestEntryOptions): void {}

export function openSuggestCorrection(_entry: { type: Schemas['EntryType']; id: string }): void {}
