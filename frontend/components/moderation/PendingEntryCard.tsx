import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsReadOnly } from '../../hooks/account/useIsReadOnly';
import { applyActions } from '../../hooks/moderation/decisionWrites';
import type { Schemas } from '../../services/api/types';
import { openMerge } from '../../services/moderation/merge';
import { formatEntryName } from '../../services/ratings/labels';
import { formatEntryDetails } from '../../services/search/entryDetails';
import { type MenuAction, showMenu } from '../../stores/overlays';
import { joinDetails } from '../../utils/text';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { StatusLabel } from '../ui/StatusLabel';
import { Text } from '../ui/Text';
import { CardHeading } from './CardHeading';
import { DecisionButtons } from './DecisionButtons';
import { TARGET_ICONS } from './icons';
import { MergeCandidates } from './MergeCandidates';

export function PendingEntryCard({ entry }: { entry: Schemas['EntryPreview'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly();
  const { id, type, university } = entry;
  const target = { targetType: type, targetId: id };

  function openMenu(): void {
    const name = formatEntryName(entry);
    const actions: MenuAction[] = [
      {
        icon: 'create',
        label: t('moderation.entries.correct'),
        onPress: () => navigation.navigate('CorrectEntry', { entry }),
      },
    ];
    if (type !== 'university' && university) {
      const source = { type, id, name, universityId: university.id };
      actions.push({ icon: 'git-merge', label: t('moderation.merge.title'), onPress: () => openMerge(source) });
    }
    showMenu({ title: name, actions });
  }

  return (
    <Card role="article">
      {/* Both names are shown in either language, because the moderator approves both. */}
      <CardHeading icon={TARGET_ICONS[type]} title={joinDetails(entry.code, entry.name)} subtitle={entry.nameAr}>
        <IconButton
          icon="ellipsis-horizontal"
          variant="plain"
          label={t('common.more')}
          isDisabled={isReadOnly}
          onPress={openMenu}
        />
      </CardHeading>
      <Text variant="caption" tone="muted">
        {joinDetails(t(`moderation.targets.${type}`), formatEntryDetails(entry))}
      </Text>
      {university && university.status !== 'approved' && (
        <StatusLabel icon="time" tone="warning" label={t('moderation.entries.universityNotApproved')} />
      )}
      <MergeCandidates entry={entry} />
      <DecisionButtons
        choices={[
          {
            label: t('moderation.actions.reject'),
            variant: 'danger',
            run: () => applyActions({ ...target, action: 'reject' }),
          },
          { label: t('moderation.actions.approve'), run: () => applyActions({ ...target, action: 'approve' }) },
        ]}
      />
    </Card>
  );
}
