import type { Schemas } from '../services/api/types';

export function buildEntrySummary(changes: Partial<Schemas['EntrySummary']> = {}): Schemas['EntrySummary'] {
  return {
    id: 'professor-1',
    type: 'professor',
    name: 'Lina Haddad',
    nameAr: 'لينا حداد',
    code: '',
    department: 'Physics',
    university: {
      id: 'university-1',
      name: 'Palm Coast University',
      nameAr: '',
      countryCode: 'SA',
      status: 'approved',
    },
    city: 'Jeddah',
    countryCode: 'SA',
    status: 'approved',
    score: 4.6,
    reviewCount: 48,
    takeAgainPct: 92,
    ...changes,
  };
}
