import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { saveDraft } from '../../../stores/drafts';
import { getSentEdits, mockGpaApi } from '../../../tests/gpa/mockApi';
import { buildCourse, buildRecord, buildTerm } from '../../../tests/gpa/records';
import { buildUser, renderApp } from '../../../tests/renderApp';

const course = buildCourse('B', 3, { name: 'Physics' });
const term = buildTerm([course]);

async function openForm(courseId?: string) {
  mockGpaApi(buildRecord([term]));
  await renderApp('GpaCourse', { user: buildUser(), params: { termId: term.id, courseId } });
  await screen.findByLabelText('Course name (optional)');
}

function chooseTile(name: string) {
  fireEvent.press(screen.getByRole('radio', { name }));
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

test('Add another keeps the credits and clears the grade', async () => {
  await openForm();
  chooseTile('4');
  chooseTile('A-');

  pressButton('Add another');

  await screen.findByRole('button', { name: 'Done' });
  expect(screen.getByRole('radio', { name: '4' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'A-' })).not.toBeChecked();
});

test('a double tap adds one course', async () => {
  await openForm();
  chooseTile('A');

  pressButton('Add another');
  pressButton('Add another');

  await screen.findByRole('button', { name: 'Done' });
  expect(screen.getByText(/2 courses/)).toBeOnTheScreen();
});

test('a course without a grade gets an inline error', async () => {
  await openForm();

  pressButton('Add another');

  expect(await screen.findByText('Choose a grade')).toBeOnTheScreen();
});

test.each([
  ['10.5', 'Enter a number from 0.5 to 10'],
  ['1.125', 'That has too many decimal places'],
])('%s credits get the error "%s"', async (credits, message) => {
  await openForm(course.id);
  fireEvent.changeText(screen.getByLabelText('Other number of credits'), credits);

  pressButton('Save');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('an edit sends only the changed field', async () => {
  await openForm(course.id);
  chooseTile('A');

  pressButton('Save');

  await waitFor(() => expect(getSentEdits().map((edit) => edit.course)).toEqual([{ grade: 'A' }]));
});

test('a deleted course is restored by Undo', async () => {
  await openForm(course.id);

  pressButton('Delete course');
  pressButton('Undo');

  await waitFor(() => expect(getSentEdits().map(({ type }) => type)).toEqual(['delete_course', 'restore_course']));
});

test('a draft that survived its save does not add the course twice', async () => {
  const values = { name: 'Physics', credits: '3', grade: 'B', replacesId: '' };
  await saveDraft(buildUser().id, `gpa-course:${term.id}`, { values, idempotencyKey: course.id });
  await openForm();

  pressButton('Add another');

  await screen.findByRole('button', { name: 'Done' });
  expect(screen.getByText(/Fall 2026 · 1 course/)).toBeOnTheScreen();
});

test('with a starting GPA, the form says how to replace an attempt inside it', async () => {
  mockGpaApi(buildRecord([term], { starting: { gpa: 2.8, credits: 60, scale: '4.0' } }));

  await renderApp('GpaCourse', { user: buildUser(), params: { termId: term.id } });

  expect(await screen.findByText(/^Retaking a course that is part of your starting GPA/)).toBeOnTheScreen();
});
