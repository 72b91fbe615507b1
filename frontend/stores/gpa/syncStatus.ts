export function hasUnsyncedGpaEdits(): boolean {
  return false;
}
