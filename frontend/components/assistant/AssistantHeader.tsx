import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { clearTurns, useQuota } from '../../hooks/assistant/queries';
import { i18n } from '../../locales/i18n';
import { runAsStudent } from '../../services/account/access';
import { updateProfile } from '../../services/account/profile';
import { showError } from '../../services/api/errors';
import { askConfirmation, type MenuAction, showMenu } from '../../stores/overlays';
import { Chip } from '../ui/Chip';
import { TabHeader } from '../ui/Header';
import { IconButton } from '../ui/IconButton';

/** Below this width, in dp at the default font size, the full label would truncate the title. */
const FULL_QUOTA_LABEL_WIDTH = 360;

async function confirmClearHistory(): Promise<void> {
  const isConfirmed = await askConfirmation({
    title: i18n.t('assistant.clearTitle'),
    message: i18n.t('assistant.clearMessage'),
    confirmLabel: i18n.t('common.clear'),
    isDestructive: true,
  });
  if (isConfirmed) await clearTurns().catch(showError);
}

function withdrawConsent(): void {
  updateProfile({ hasAssistantConsent: false }).catch(showError);
}

function QuotaChip(): ReactElement | null {
  const { t } = useTranslation();
  const { data: quota } = useQuota();
  const { width, fontScale } = useWindowDimensions();
  const labelKey = width / fontScale < FULL_QUOTA_LABEL_WIDTH ? 'assistant.remainingShort' : 'assistant.remaining';
  return quota ? <Chip label={t(labelKey, { remainingCount: quota.remainingCount })} /> : null;
}

type AssistantHeaderProps = { hasHistory: boolean; hasConsent: boolean; hasQuota: boolean };

export function AssistantHeader({ hasHistory, hasConsent, hasQuota }: AssistantHeaderProps): ReactElement {
  const { t } = useTranslation();
  const actions: MenuAction[] = [];
  if (hasHistory) {
    actions.push({
      label: t('assistant.clear'),
      icon: 'trash',
      isDestructive: true,
      onPress: () => runAsStudent(confirmClearHistory),
    });
  }
  if (hasConsent) {
    actions.push({
      label: t('assistant.withdrawConsent'),
      icon: 'hand-left',
      onPress: () => runAsStudent(withdrawConsent),
    });
  }
  const title = t('common.tabs.assistant');
  return (
    <TabHeader
      title={title}
      actions={
        <>
          {hasQuota && <QuotaChip />}
          {actions.length > 0 && (
            <IconButton
              icon="ellipsis-horizontal"
              label={t('common.more')}
              onPress={() => showMenu({ title, actions })}
            />
          )}
        </>
      }
    />
  );
}
