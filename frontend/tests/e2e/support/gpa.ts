import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { GpaServer } from '../../../stores/gpa/GpaReplica';
import type { GpaEdit, GpaGrade } from '../../../utils/gpa/types';
import { type Account, callApi, createStudent } from './accounts';

export type TermRow = [name: string, ...courses: [name: string, credits: number, grade: GpaGrade][]];

export function connectGpaServer(account: Account): GpaServer {
  return {
    fetchRecord: () => callApi(account, 'GET', '/gpa/terms'),
    sendEdits: (operations) => callApi(account, 'PUT', '/gpa/terms', { operations }),
  };
}

function sendGpaEdits(account: Account, edits: GpaEdit[]) {
  return connectGpaServer(account).sendEdits(edits.map((edit) => ({ ...edit, id: randomUUID() })));
}

export async function createStudentWithTerms(terms: TermRow[], laterEdits: GpaEdit[] = []) {
  const account = await createStudent();
  const edits = terms.flatMap(([termName, ...courses]): GpaEdit[] => {
    const termId = randomUUID();
    return [
      { type: 'add_term', termId, termName },
      ...courses.map(([name, credits, grade]): GpaEdit => ({
        type: 'add_course',
        termId,
        courseId: randomUUID(),
        course: { name, credits, grade },
      })),
    ];
  });
  await sendGpaEdits(account, [...edits, ...laterEdits]);
  return account;
}

export async function getLatestTermId(account: Account) {
  return (await connectGpaServer(account).fetchRecord()).terms.at(-1)?.id ?? '';
}

/** Deletes the latest term, as another device would, just before the page's next edit arrives. */
export function rejectNextEdit(page: Page, account: Account) {
  return page.route('**/gpa/terms', async (route) => {
    if (route.request().method() === 'PUT') {
      await sendGpaEdits(account, [{ type: 'delete_term', termId: await getLatestTermId(account) }]);
    }
    await route.continue();
  });
}
