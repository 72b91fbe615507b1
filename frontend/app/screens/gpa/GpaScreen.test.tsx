import { fireEvent, screen } from '@testing-library/react-native';
import { mockGpaApi } from '../../../tests/gpa/mockApi';
import { buildCourse, buildRecord, buildTerm } from '../../../tests/gpa/records';
import { buildUser, getCurrentRoute, renderApp } from '../../../tests/renderApp';
import type { GpaRecord } from '../../../utils/gpa/types';

const fall = buildTerm([buildCourse('A', 3, { name: 'Algebra' }), buildCourse('B', 4, { name: 'Physics' })]);
const spring = buildTerm([buildCourse('C-', 3)], { name: 'Spring 2027' });

async function openRecord(record: GpaRecord) {
  mockGpaApi(record);
  await renderApp('Gpa', { user: buildUser() });
  await screen.findByText('Synced');
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

test('the what-if toggle updates the figure and the chart', async () => {
  await openRecord(buildRecord([fall]));

  fireEvent.press(screen.getByRole('switch', { name: 'Count Physics' }));

  expect(screen.getByLabelText('Cumulative 4.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Cumulative GPA by term: Fall 2026 4.00')).toBeOnTheScreen();
});

test('a record without graded credits shows a dash and no chart', async () => {
  await openRecord(buildRecord([buildTerm([buildCourse('pass', 3)])]));

  expect(screen.getByLabelText('Cumulative —')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Cumulative GPA by term/)).toBeNull();
});

test('a new term takes the suggested name and opens the course form', async () => {
  await openRecord(buildRecord([fall]));

  await pressButton('Add term');
  await pressButton('Add its courses');

  expect(await screen.findByText('Spring 2027')).toBeOnTheScreen();
  expect(getCurrentRoute()?.name).toBe('GpaCourse');
});

test('a deleted term returns with Undo', async () => {
  await openRecord(buildRecord([fall]));
  await pressButton('Options for Fall 2026');
  await pressButton('Delete term');
  await screen.findByText('Know where you stand');

  await pressButton('Undo');

  expect(await screen.findByLabelText('Cumulative 3.43')).toBeOnTheScreen();
});

test('moving a term reorders the chart', async () => {
  await openRecord(buildRecord([fall, spring]));

  await pressButton('Options for Fall 2026');
  await pressButton('Move after Spring 2027');

  expect(await screen.findByLabelText('Cumulative GPA by term: Spring 2027 1.70, Fall 2026 2.91')).toBeOnTheScreen();
});

test('a scale that lacks a grade marks the course and gives the reason', async () => {
  await openRecord(buildRecord([spring]));

  await pressButton(/^GPA scale/);
  fireEvent.press(screen.getByRole('radio', { name: /^Saudi 5\.0/ }));

  expect(await screen.findByText(/needs a new grade/)).toBeOnTheScreen();
  expect(screen.getByText(/Some grades aren't on the Saudi 5\.0 scale/)).toBeOnTheScreen();
});

test('a starting GPA in Arabic digits joins the cumulative GPA', async () => {
  await openRecord(buildRecord([buildTerm([buildCourse('A', 10)])]));

  await pressButton(/^Starting GPA/);
  fireEvent.changeText(screen.getByLabelText('GPA out of 4.0'), '٣٫٠');
  fireEvent.changeText(screen.getByLabelText('Credits counted'), '٣٠');
  await pressButton('Save');

  expect(await screen.findByLabelText('Cumulative 3.25')).toBeOnTheScreen();
});

test('the planner answers while the target is typed', async () => {
  await openRecord(buildRecord([], { starting: { gpa: 2.8, credits: 60, scale: '4.0' } }));

  await pressButton(/^Target GPA/);
  fireEvent.changeText(screen.getByLabelText('GPA out of 4.0'), '3');
  fireEvent.changeText(screen.getByLabelText('Credits to come'), '15');

  expect(await screen.findByText('Average 3.80 over your next 15 credits to reach 3.00.')).toBeOnTheScreen();
});
