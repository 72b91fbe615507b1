export const MAX_RECENT_SEARCHES = 6;

/** Puts text first. It replaces an earlier search that it repeats or continues, whatever the case. */
export function addRecentSearch(searches: string[], text: string): string[] {
  const search = text.trim();
  if (!search) return searches;
  const others = searches.filter((earlier) => !search.toLowerCase().startsWith(earlier.toLowerCase()));
  return [search, ...others].slice(0, MAX_RECENT_SEARCHES);
}
