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

/** Below this width, in dp at the default font size, a chip would truncate the title, so the quota goes above it. */
const MIN_WIDTH_FOR_CHIP = 360;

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

type AssistantHeaderProps = { hasHistory: boolean; hasConsent: boolean; hasQuota: boolean };

export function AssistantHeader({ hasHistory, hasConsent, hasQuota }: AssistantHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { data: quota } = useQuota();
  const { width, fontScale } = useWindowDimensions();
  const hasRoomForChip = width / fontScale >= MIN_WIDTH_FOR_CHIP;
  const quotaLabel = hasQuota && quota ? t('assistant.remaining', { remainingCount: quota.remainingCount }) : undefined;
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
      overline={hasRoomForChip ? undefined : quotaLabel}
      actions={
        <>
          {hasRoomForChip && quotaLabel ? <Chip label={quotaLabel} /> : null}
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
