import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeletionCancellation } from '../../hooks/profile/useAccountData';
import { formatDate } from '../../locales/format';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

export function DeletionNotice({ dueAt }: { dueAt: string }): ReactElement {
  const { t } = useTranslation();
  const cancellation = useDeletionCancellation();
  return (
    <Notice
      icon="trash"
      tone="danger"
      title={t('profile.deletion.requested')}
      message={t('profile.deletion.due', { date: formatDate(dueAt) })}
    >
      <Button
        variant="link"
        label={t('profile.deletion.cancel')}
        onPress={cancellation.mutate}
        isLoading={cancellation.isPending}
      />
    </Notice>
  );
}
