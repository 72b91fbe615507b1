import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getSentEdits, mockGpaApi } from '../../tests/gpa/mockApi';
import { buildCourse, buildRecord, buildTerm } from '../../tests/gpa/records';
import { buildUser, renderApp } from '../../tests/renderApp';
import { Toggle } from '../ui/Toggle';

// Each row has one Toggle, which renders whenever the row does.
jest.mock('../ui/Toggle', () => ({ Toggle: jest.fn(jest.requireActual('../ui/Toggle').Toggle) }));

const term = buildTerm([buildCourse('A', 3, { name: 'Algebra' }), buildCourse('B', 4, { name: 'Physics' })]);

function listRenderedRows() {
  const labels = jest.mocked(Toggle).mock.calls.map(([{ label }]) => label);
  return [...new Set(labels.filter((label) => label.startsWith('Count')))];
}

beforeEach(async () => {
  mockGpaApi(buildRecord([term]));
  await renderApp('Gpa', { user: buildUser() });
  await screen.findByText('Synced');
  jest.mocked(Toggle).mockClear();
});

test.each([
  [/^Algebra/, 'Course name (optional)'],
  [/^Add term/, 'Term name'],
  [/^Target GPA/, 'Credits to come'],
])('a keystroke in the form behind %s re-renders no row', async (buttonName, fieldLabel) => {
  fireEvent.press(screen.getByRole('button', { name: buttonName }));

  fireEvent.changeText(await screen.findByLabelText(fieldLabel), '1');

  expect(listRenderedRows()).toEqual([]);
});

test('a what-if toggle and its sync re-render only that row', async () => {
  fireEvent.press(screen.getByRole('switch', { name: 'Count Physics' }));
  await waitFor(() => expect(getSentEdits()).toHaveLength(1));
  await screen.findByText('Synced');

  expect(listRenderedRows()).toEqual(['Count Physics']);
});
