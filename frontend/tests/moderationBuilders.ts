import type { Schemas } from '../services/api/types';
import { buildUser } from './renderApp';

export const moderator = buildUser({ role: 'moderator' });

export function buildContent(changes: Partial<Schemas['ContentPreview']> = {}): Schemas['ContentPreview'] {
  return {
    title: '',
    titleAr: '',
    text: 'Cheap essays',
    details: [],
    imageUrls: [],
    isHidden: false,
    isAuthorSuspended: false,
    author: { id: 'user-2', displayName: 'Nabil W.' },
    ...changes,
  };
}

export const pendingProfessor: Schemas['EntryPreview'] = {
  id: 'professor-2',
  type: 'professor',
  status: 'pending',
  name: 'Leena Hadad',
  nameAr: '',
  department: 'Mathematics',
  code: '',
  city: '',
  countryCode: '',
  university: moderator.university,
};

export const approvedProfessor = {
  ...pendingProfessor,
  id: 'professor-1',
  status: 'approved',
  name: 'Lina Haddad',
  reviewCount: 12,
};
