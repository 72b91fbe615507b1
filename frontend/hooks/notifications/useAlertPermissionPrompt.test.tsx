import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { fakeNotifier } from '../../dev/fakes/notifier';
import { queryClient } from '../../services/queryClient';
import { buildUser, renderApp } from '../../tests/renderApp';
import { useAlertPermissionPrompt } from './useAlertPermissionPrompt';

test('the prompt appears for the first action, and neither at start nor again', async () => {
  const requestPermission = jest.fn(fakeNotifier.requestPermission);
  const notifier = { ...fakeNotifier, getPermission: async () => 'askable' as const, requestPermission };
  await renderApp('Notifications', { user: buildUser(), device: { notifier } });
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  const { result } = renderHook(useAlertPermissionPrompt, {
    wrapper: ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>,
  });
  expect(requestPermission).not.toHaveBeenCalled();

  await act(async () => result.current());
  await act(async () => result.current());

  expect(requestPermission).toHaveBeenCalledTimes(1);
});
