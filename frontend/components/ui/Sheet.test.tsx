import { act, fireEvent, screen } from '@testing-library/react-native';
import { askConfirmation, showMenu } from '../../stores/overlays';
import { renderApp } from '../../tests/renderApp';

async function openMenuOverTerms() {
  await renderApp('Terms');
  act(() => showMenu({ title: 'Post options', actions: [] }));
}

test('a screen reader cannot reach the screen behind a sheet', async () => {
  await openMenuOverTerms();

  expect(screen.getAllByRole('heading')).toEqual([screen.getByRole('heading', { name: 'Post options' })]);
});

test('a screen reader cannot reach a sheet behind another', async () => {
  await openMenuOverTerms();

  act(() => void askConfirmation({ title: 'Delete it?', message: '', confirmLabel: 'Delete' }));

  expect(screen.getAllByRole('heading')).toEqual([screen.getByRole('heading', { name: 'Delete it?' })]);
});

test("a screen reader's escape gesture returns to the screen", async () => {
  await openMenuOverTerms();

  fireEvent(screen.getByLabelText('Post options'), 'accessibilityEscape');

  expect(screen.getByRole('heading', { name: 'Terms' })).toBeOnTheScreen();
});
