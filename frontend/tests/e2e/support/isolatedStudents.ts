import { randomUUID } from 'node:crypto';
import type { Schemas } from '../../../services/api/types';
import { type Account, callApi, createStudent } from './accounts';

const createdStudents: Account[] = [];

/** Creates a student at a new, pending university, whose timeline and market hold only what the test adds. */
export async function createIsolatedStudent(displayName = 'Yazan M.') {
  const account = await createStudent({ displayName });
  const cities = await callApi<{ items: { id: string }[] }>(account, 'GET', '/cities?q=Jeddah&country=SA');
  const suggestion = {
    type: 'university',
    name: `Harbour College ${randomUUID().slice(0, 4)}`,
    cityId: cities.items[0]?.id,
  };
  const { id } = await callApi<{ id: string }>(account, 'POST', '/suggestions', suggestion);
  createdStudents.push(account);
  return { ...account, user: await callApi<Schemas['User']>(account, 'PATCH', '/me', { universityId: id }) };
}

/** Deletes the posts and listings of those students, which a guest's scenes would show under "All campuses". */
export async function deleteIsolatedContent() {
  for (const student of createdStudents.splice(0)) {
    for (const resource of ['posts', 'listings']) {
      const { items } = await callApi<{ items: { id: string }[] }>(student, 'GET', `/me/${resource}`);
      await Promise.all(items.map(({ id }) => callApi(student, 'DELETE', `/${resource}/${id}`)));
    }
  }
}
