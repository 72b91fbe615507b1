import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ChipProps = {
  label: string;
  /** Without it the chip is a plain label. */
  onPress?: () => void;
  /** Makes the chip a checkbox. */
  isSelected?: boolean;
  icon?: IconName;
  hasChevron?: boolean;
};

/** The 44 dp target includes 4 dp above and below the pill, so rows of chips need only a horizontal gap. */
export function Chip({ label, onPress, isSelected, icon, hasChevron = false }: ChipProps): ReactElement {
  const tone = isSelected ? 'onAccent' : 'foreground';
  const pill = (
    <View
      className={`my-1 min-h-9 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-full px-3.5 ${isSelected ? 'bg-accent' : 'bg-surface'}`}
    >
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text variant="caption" weight="medium" tone={tone} numberOfLines={1} className="shrink">
        {label}
      </Text>
      {hasChevron && <Icon name="chevron-down" size={14} tone={tone} />}
    </View>
  );
  if (!onPress) return pill;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={label}
      onPress={() => onPress()}
      className="max-w-full"
    >
      {pill}
    </Touchable>
  );
}
