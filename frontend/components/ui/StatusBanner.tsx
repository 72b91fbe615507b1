import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatAge } from '../../locales/format';
import { useIsOffline } from '../../stores/network';
import { useUser } from '../../stores/session';
import { fills } from '../../theme/colors';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { Icon } from './Icon';
import { Text } from './Text';

/** Says why the app is read-only: offline, with the age of the cached content, or suspended. */
export function StatusBanner({ savedAt }: { savedAt?: number }): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isSuspended = useUser()?.status === 'suspended';
  if (!isOffline && !isSuspended) return null;

  const offlineText = savedAt ? t('common.offlineSaved', { age: formatAge(savedAt) }) : t('common.offline');
  return (
    <View
      role="alert"
      className="flex-row items-center justify-center gap-2 px-5 py-1.5"
      style={{ backgroundColor: isOffline ? fills.yellow : fills.coral }}
    >
      <Icon name={isOffline ? 'cloud-offline' : 'lock-closed'} size={16} tone="onFill" />
      <Text
        variant="caption"
        weight="semibold"
        tone="onFill"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        className="shrink"
      >
        {isOffline ? offlineText : t('common.suspended')}
      </Text>
    </View>
  );
}
