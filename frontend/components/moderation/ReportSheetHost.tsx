import { useSelector } from '@legendapp/state/react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { applyActions } from '../../hooks/moderation/decisionWrites';
import { showError } from '../../services/api/errors';
import { confirmBlock } from '../../services/moderation/blocks';
import { reportTarget$ } from '../../stores/moderation/reportSheet';
import { useUser } from '../../stores/session';
import { canHide } from '../../utils/moderation/itemActions';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { ReportFields } from './ReportFields';

function closeSheet(): void {
  reportTarget$.set(undefined);
}

export function ReportSheetHost(): ReactElement | null {
  const { t } = useTranslation();
  const target = useSelector(() => reportTarget$.get());
  const user = useUser();
  if (!target || !user) return null;
  const { targetType, targetId, author } = target;
  const isSuspended = user.status === 'suspended';

  return (
    <Sheet
      key={targetId}
      title={t(`moderation.report.titles.${targetType}`)}
      subtitle={isSuspended ? undefined : t('moderation.report.privacy')}
      onClose={closeSheet}
    >
      {isSuspended ? (
        <Notice icon="lock-closed" tone="danger" message={t('moderation.report.suspended')} />
      ) : (
        <ReportFields target={target} onClose={closeSheet} />
      )}
      {author && author.id !== user.id && (
        <Button
          variant="danger"
          icon="ban"
          label={t('moderation.block.action', { name: author.displayName })}
          className="-mt-2"
          onPress={() => {
            closeSheet();
            confirmBlock(author);
          }}
        />
      )}
      {user.role === 'moderator' && !isSuspended && canHide(targetType) && (
        <Button
          variant="link"
          icon="shield-half"
          label={t('moderation.report.hideNow')}
          className="-mt-2"
          onPress={() => {
            closeSheet();
            applyActions({ action: 'hide', targetType, targetId }).catch(showError);
          }}
        />
      )}
    </Sheet>
  );
}
