import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type ColorToken, fills } from '../../theme/colors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const FILL_CLASSES = { surface: 'bg-surface', accent: 'bg-accent', plain: '' };
const MAX_BADGE_COUNT = 99;

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof FILL_CLASSES;
  tone?: ColorToken;
  badgeCount?: number;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  tone = variant === 'accent' ? 'onAccent' : 'foreground',
  badgeCount = 0,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const { t } = useTranslation();
  const fillClass = FILL_CLASSES[isDisabled && variant === 'accent' ? 'surface' : variant];
  return (
    <Touchable
      aria-label={badgeCount > 0 ? t('common.labelWithUnread', { label, unreadCount: badgeCount }) : label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full ${fillClass}`}
    >
      <Icon name={icon} size={22} tone={isDisabled ? 'muted' : tone} />
      {badgeCount > 0 && (
        <View
          className="absolute -end-1 -top-1 min-w-5 rounded-full px-1 py-px"
          style={{ backgroundColor: fills.coral }}
        >
          <Text variant="small" weight="bold" tone="onFill" align="center" maxFontSizeMultiplier={1.2}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(badgeCount)}
          </Text>
        </View>
      )}
    </Touchable>
  );
}
