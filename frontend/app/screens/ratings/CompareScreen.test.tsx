import { fireEvent, screen } from '@testing-library/react-native';
import { ScoreBadge } from '../../../components/ui/ScoreBadge';
import { buildProfessorSummary, replyWithItems, replyWithProfessor } from '../../../tests/ratingsFixtures';
import { renderApp } from '../../../tests/renderApp';

jest.mock('../../../components/ui/ScoreBadge', () => ({
  ScoreBadge: jest.fn(jest.requireActual('../../../components/ui/ScoreBadge').ScoreBadge),
}));

beforeEach(() => {
  replyWithProfessor();
  replyWithProfessor({ id: 'professor-2', name: 'Lina Haddad', avgQuality: 4, courses: [] });
});

test('the higher quality is marked', async () => {
  await renderApp('Compare', { params: { ids: 'professor-1,professor-2' } });

  expect(await screen.findByLabelText('Mohammed Al-Harbi · Quality 4.6 · Highest')).toBeOnTheScreen();
  expect(screen.getByLabelText('Lina Haddad · Quality 4.0')).toBeOnTheScreen();
});

test('a course limits the figures to its reviews', async () => {
  await renderApp('Compare', { params: { ids: 'professor-1,professor-2' } });

  fireEvent.press(await screen.findByRole('checkbox', { name: 'MATH 244' }));

  expect(await screen.findByLabelText('Mohammed Al-Harbi · Quality 4.9')).toBeOnTheScreen();
  expect(screen.getByLabelText('Lina Haddad · Quality —')).toBeOnTheScreen();
});

test('with one professor, a colleague is picked to compare', async () => {
  replyWithItems('/search', [buildProfessorSummary({ id: 'professor-2', name: 'Lina Haddad' })]);
  await renderApp('Compare', { params: { ids: 'professor-1' } });

  fireEvent.press(await screen.findByText('Lina Haddad'));

  expect(await screen.findByLabelText('Lina Haddad · Quality 4.0')).toBeOnTheScreen();
});

test('a keystroke in the picker re-renders no row', async () => {
  replyWithItems('/search', [buildProfessorSummary({ id: 'professor-2', name: 'Lina Haddad' })]);
  await renderApp('Compare', { params: { ids: 'professor-1' } });
  await screen.findByText('Lina Haddad');
  jest.mocked(ScoreBadge).mockClear();

  fireEvent.changeText(screen.getByRole('searchbox'), 'l');

  expect(ScoreBadge).not.toHaveBeenCalled();
});
