import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGpaState } from '../../hooks/gpa/useGpa';
import { useUser } from '../../stores/session';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { StatusLabel } from '../ui/StatusLabel';

export function SyncLabel(): ReactElement | null {
  const { t } = useTranslation();
  const user = useUser();
  const { queue, syncStatus, hasFetched, loadStatus } = useGpaState();

  function getLabelProps(): ComponentProps<typeof StatusLabel> {
    if (!user) return { icon: 'phone-portrait-outline', label: t('gpa.sync.deviceOnly') };
    if (syncStatus === 'running' && (queue.length > 0 || !hasFetched))
      return { icon: 'sync', label: t('gpa.sync.running') };
    if (queue.length > 0) {
      return { icon: 'cloud-upload-outline', tone: 'warning', label: t('gpa.sync.pending', { count: queue.length }) };
    }
    if (!hasFetched || syncStatus === 'failed') return { icon: 'cloud-offline-outline', label: t('gpa.sync.failed') };
    return { icon: 'cloud-done-outline', label: t('gpa.sync.done') };
  }

  return loadStatus === 'loaded' ? (
    <StatusLabel {...getLabelProps()} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} />
  ) : null;
}
