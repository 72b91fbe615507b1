import type { Schemas } from '../services/api/types';
import { server } from './renderApp';

const university: Schemas['UniversitySummary'] = {
  id: 'university-1',
  name: 'Palm Coast University',
  nameAr: '',
  countryCode: 'SA',
  status: 'approved',
};

export const algebra: Schemas['ProfessorCourse'] = {
  id: 'course-1',
  code: 'MATH 244',
  title: 'Linear Algebra',
  avgQuality: 4.9,
  avgDifficulty: 3.5,
  takeAgainPct: 95,
  reviewCount: 20,
};

export function buildProfessor(changes: Partial<Schemas['Professor']> = {}): Schemas['Professor'] {
  return {
    id: 'professor-1',
    name: 'Mohammed Al-Harbi',
    nameAr: 'محمد الحربي',
    department: 'Mathematics',
    status: 'approved',
    universityId: university.id,
    university,
    universityAverage: 3.7,
    avgQuality: 4.6,
    avgDifficulty: 3.1,
    takeAgainPct: 92,
    reviewCount: 48,
    starCounts: [0, 1, 3, 10, 34],
    tags: [],
    grades: [],
    terms: [],
    courses: [algebra],
    isSaved: false,
    ...changes,
  };
}

export function buildCourse(changes: Partial<Schemas['Course']> = {}): Schemas['Course'] {
  return {
    id: algebra.id,
    code: algebra.code,
    title: algebra.title,
    status: 'approved',
    universityId: university.id,
    university,
    universityAverage: 3.7,
    avgRating: 4.2,
    avgDifficulty: 3.5,
    avgWorkload: 2.8,
    reviewCount: 5,
    starCounts: [0, 0, 1, 2, 2],
    professors: [],
    isSaved: false,
    ...changes,
  };
}

export function buildUniversity(): Schemas['University'] {
  return {
    ...university,
    city: 'Jeddah',
    lat: null,
    lng: null,
    website: '',
    avgOverall: 4,
    avgFacilities: 4.4,
    avgPrograms: 4.1,
    avgStudentLife: 3.5,
    reviewCount: 5,
    starCounts: [0, 0, 1, 3, 1],
    professorCount: 1,
    courseCount: 0,
  };
}

export function buildProfessorSummary(changes: Partial<Schemas['EntrySummary']> = {}): Schemas['EntrySummary'] {
  return {
    id: 'professor-1',
    type: 'professor',
    name: 'Mohammed Al-Harbi',
    nameAr: '',
    code: '',
    department: 'Mathematics',
    university,
    city: 'Jeddah',
    countryCode: 'SA',
    status: 'approved',
    score: 4.6,
    reviewCount: 48,
    takeAgainPct: 92,
    ...changes,
  };
}

export function buildReview(changes: Partial<Schemas['Review']> = {}): Schemas['Review'] {
  return {
    id: 'review-1',
    targetType: 'professor',
    targetId: 'professor-1',
    scores: { quality: 5, difficulty: 3 },
    score: 5,
    text: 'Works every proof on the board and answers questions.',
    courseId: algebra.id,
    course: { id: algebra.id, code: algebra.code, title: algebra.title, status: 'approved' },
    term: '2026-fall',
    wouldTakeAgain: true,
    tags: [],
    isVerified: true,
    helpfulCount: 2,
    isHelpful: false,
    isMine: false,
    status: 'visible',
    month: '2026-12',
    ...changes,
  };
}

export function replyWithItems(path: string, items: object[]) {
  server.onGet(path).reply(200, { items, nextPage: null });
}

export function replyWithProfessor(changes: Partial<Schemas['Professor']> = {}) {
  const professor = buildProfessor(changes);
  server.onGet(`/professors/${professor.id}`).reply(200, professor);
}

/** Returns the query parameters of the last GET request to path. */
export function getLastQuery(path: string) {
  return server.history.get.filter((request) => request.url === path).at(-1)?.params;
}
