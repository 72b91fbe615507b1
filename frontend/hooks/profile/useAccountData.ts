import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { format } from 'date-fns';
import { i18n } from '../../locales/i18n';
import { api } from '../../services/api/client';
import { getDevice } from '../../services/device';
import { showToast } from '../../stores/overlays';
import { updateUser } from '../../stores/session';

const EXPORT_TIMEOUT_MS = 60_000;
const JSON_INDENT = 2;

export function useDataExport(): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: async () => {
      const data = await api.get('/me/export', { timeoutMs: EXPORT_TIMEOUT_MS });
      const fileName = `zameel-${format(data.exportedAt, 'yyyy-MM-dd')}.json`;
      await getDevice().sharer.shareJsonFile(fileName, JSON.stringify(data, null, JSON_INDENT));
    },
  });
}

export function useDeletionRequest(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: async () => updateUser(await api.post('/deletion-requests')) });
}

export function useDeletionCancellation(): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: async () => updateUser(await api.delete('/deletion-requests')),
    onSuccess: () => showToast({ message: i18n.t('profile.deletion.cancelled'), tone: 'success' }),
  });
}
