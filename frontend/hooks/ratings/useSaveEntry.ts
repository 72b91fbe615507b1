import { useMutation } from '@tanstack/react-query';
import { selectionAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { runAsStudent } from '../../services/account/access';
import { api } from '../../services/api/client';
import { navigationRef } from '../../services/navigation';
import type { Entry } from '../../services/ratings/entries';
import { applySavedState } from '../../services/ratings/saved';
import { showToast } from '../../stores/overlays';

/** Shows a save at once. The cache holds only confirmed saves, so a failure rolls back by itself. */
export function useSaveEntry(entry: Entry<'professor' | 'course'>): { isSaved: boolean; toggleSaved: () => void } {
  const { id, type } = entry;
  const { t } = useTranslation();
  const { mutate, isPending, variables } = useMutation({
    // Quick taps reach the server in order.
    scope: { id: `save:${id}` },
    mutationFn: (shouldSave: boolean) =>
      shouldSave
        ? api.put('/me/saved-entries/{id}', { path: { id }, body: { targetType: type } })
        : api.delete('/me/saved-entries/{id}', { path: { id } }),
    onMutate: () => void selectionAsync(),
    onSuccess: async (_response, shouldSave) => {
      await applySavedState(entry, shouldSave);
      const action = { label: t('ratings.saved.view'), onPress: () => navigationRef.navigate('Saved') };
      if (shouldSave) showToast({ message: t('ratings.saved.confirmation'), tone: 'success', action });
    },
  });
  const isSaved = isPending ? variables : entry.isSaved;
  return { isSaved, toggleSaved: () => runAsStudent(() => mutate(!isSaved)) };
}
