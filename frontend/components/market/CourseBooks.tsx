import type { ReactElement } from 'react';

export function CourseBooks(_: { universityId: string; courseCode: string }): ReactElement | null {
  return null;
}
