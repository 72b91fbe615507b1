import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '../../theme/colors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type SettingsRowProps = {
  icon?: IconName;
  label: string;
  value?: string;
  tone?: ColorToken;
  /** Without it the row has no action and no chevron. */
  onPress?: () => void;
  /** Replaces the chevron. */
  trailing?: ReactNode;
};

const ROW_CLASS = 'min-h-[52px] flex-row items-center gap-3 border-b border-outline py-1';

export function SettingsRow({ icon, label, value, tone, onPress, trailing }: SettingsRowProps): ReactElement {
  const content = (
    <>
      {icon && <Icon name={icon} size={22} tone={tone} />}
      <Text weight="medium" tone={tone} className="flex-1">
        {label}
      </Text>
      {value ? (
        <Text variant="caption" tone="muted" align="end" className="max-w-[45%]">
          {value}
        </Text>
      ) : null}
      {trailing === undefined ? onPress && <Icon name="chevron-forward" size={18} tone="muted" /> : trailing}
    </>
  );
  if (!onPress) return <View className={ROW_CLASS}>{content}</View>;
  return (
    <Touchable aria-label={value ? `${label}, ${value}` : label} onPress={() => onPress()} className={ROW_CLASS}>
      {content}
    </Touchable>
  );
}
