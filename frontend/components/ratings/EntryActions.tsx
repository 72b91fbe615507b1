import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSaveEntry } from '../../hooks/ratings/useSaveEntry';
import { openSuggestCorrection } from '../../services/catalog/suggest';
import { openMerge } from '../../services/moderation/merge';
import type { Entry } from '../../services/ratings/entries';
import { formatEntryName } from '../../services/ratings/labels';
import { buildEntryPath } from '../../services/ratings/navigation';
import { shareLink } from '../../services/shareLink';
import { type MenuAction, showMenu } from '../../stores/overlays';
import { useUser } from '../../stores/session';
import { IconButton } from '../ui/IconButton';

/** The header buttons of a detail screen. An entry that others cannot open has none. */
export function EntryActions({ entry }: { entry: Entry }): ReactElement | null {
  const { t } = useTranslation();
  const user = useUser();
  const name = formatEntryName(entry);
  if (entry.status !== 'approved') return null;

  function showMoreActions(): void {
    const actions: MenuAction[] = [
      {
        label: t('ratings.suggestCorrection'),
        icon: 'create-outline',
        onPress: () => openSuggestCorrection({ type: entry.type, id: entry.id }),
      },
    ];
    if (user?.role === 'moderator' && entry.type !== 'university') {
      const { type, id, universityId } = entry;
      actions.push({
        label: t('ratings.merge'),
        icon: 'git-merge-outline',
        onPress: () => openMerge({ type, id, name, universityId }),
      });
    }
    showMenu({ title: name, actions });
  }

  return (
    <>
      {entry.type !== 'university' && <SaveButton entry={entry} />}
      <IconButton
        icon="share-outline"
        label={t('common.share')}
        onPress={() => shareLink(name, buildEntryPath(entry))}
      />
      <IconButton icon="ellipsis-horizontal" label={t('common.more')} onPress={showMoreActions} />
    </>
  );
}

function SaveButton({ entry }: { entry: Entry<'professor' | 'course'> }): ReactElement {
  const { t } = useTranslation();
  const { isSaved, toggleSaved } = useSaveEntry(entry);
  return (
    <IconButton
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      tone={isSaved ? 'link' : 'foreground'}
      label={t(isSaved ? 'ratings.saved.unsave' : 'ratings.saved.save')}
      onPress={toggleSaved}
    />
  );
}
