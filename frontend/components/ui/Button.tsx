import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ColorToken } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { className: 'bg-accent', tone: 'onAccent' },
  secondary: { className: 'bg-surface', tone: 'foreground' },
  danger: { className: 'bg-surface', tone: 'danger' },
  link: { className: '', tone: 'link' },
} satisfies Record<string, { className: string; tone: ColorToken }>;

type ButtonProps = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  className?: string;
};

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isCompact = variant === 'link',
  isDisabled = false,
  isLoading = false,
  className = '',
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const tone = isDisabled ? 'muted' : VARIANTS[variant].tone;
  const fillClass = isDisabled && variant !== 'link' ? 'bg-surface' : VARIANTS[variant].className;
  const sizeClass = isCompact ? 'min-h-11' : 'min-h-[52px]';
  const paddingClass = variant === 'link' ? '' : 'px-5 py-2';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-button ${fillClass} ${sizeClass} ${paddingClass} ${className}`}
    >
      {isLoading && <ActivityIndicator color={colors[tone]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} tone={tone} />}
      <Text variant="label" tone={tone} align="center" className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}
