export type SearchFilters = {
  type?: 'university' | 'professor' | 'course';
  country?: string;
  universityId?: string;
};

export function hasFilters({ type, country, universityId }: SearchFilters): boolean {
  return Boolean(type ?? country ?? universityId);
}

/**
 * Applies one change, and drops the earlier filter that it contradicts: a university lies in one
 * country, and holds no other university.
 */
export function changeFilters(filters: SearchFilters, change: SearchFilters): SearchFilters {
  const changed = { ...filters, ...change };
  if (change.universityId) {
    return { ...changed, country: undefined, type: changed.type === 'university' ? undefined : changed.type };
  }
  return change.country || change.type === 'university' ? { ...changed, universityId: undefined } : changed;
}
