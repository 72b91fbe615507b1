import { fireEvent, render, screen } from '@testing-library/react-native';
import { hideAsync } from 'expo-splash-screen';
import { Text } from 'react-native';
import { queryClient } from '../../services/queryClient';
import { ErrorBoundary } from './ErrorBoundary';

jest.mock('expo-splash-screen', () => ({ hideAsync: jest.fn() }));

function Timeline() {
  if (queryClient.getQueryData(['posts'])) throw new Error('the cached posts have an unexpected shape');
  return <Text>Timeline</Text>;
}

function renderCrash() {
  // React logs the error that a boundary catches.
  jest.mocked(console.error).mockImplementation(() => undefined);
  queryClient.setQueryData(['posts'], 'corrupt');
  render(
    <ErrorBoundary>
      <Timeline />
    </ErrorBoundary>,
  );
}

afterEach(() => queryClient.clear());

test('a crash in the first render hides the splash screen', () => {
  renderCrash();

  expect(hideAsync).toHaveBeenCalled();
});

test('a retry recovers from a crash that cached data caused', () => {
  renderCrash();

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Timeline')).toBeOnTheScreen();
});
