import fc from 'fast-check';
import { addRecentSearch, MAX_RECENT_SEARCHES } from './recentSearches';

test('a search replaces the one that it continues', () => {
  expect(addRecentSearch(['phys', 'lina'], ' Lina Haddad ')).toEqual(['Lina Haddad', 'phys']);
});

test('blank text is not saved', () => {
  expect(addRecentSearch(['phys'], '  ')).toEqual(['phys']);
});

test('the list has no repeats and stays within its limit', () => {
  fc.assert(
    fc.property(fc.array(fc.stringMatching(/^[abAB ]{0,4}$/), { maxLength: 30 }), (texts) => {
      const searches = texts.reduce(addRecentSearch, []);
      expect(searches.length).toBeLessThanOrEqual(MAX_RECENT_SEARCHES);
      expect(new Set(searches.map((text) => text.toLowerCase())).size).toBe(searches.length);
    }),
    { seed: 1 },
  );
});
