import type { ReactElement } from 'react';
import { showMenu } from '../../stores/overlays';
import { Chip } from '../ui/Chip';
import type { IconName } from '../ui/Icon';
import type { Option } from '../ui/SegmentedControl';

type MenuChipProps<Value> = {
  title: string;
  icon: IconName;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A chip that shows the current option and opens a menu of all of them. */
export function MenuChip<Value>({ title, icon, options, value, onChange }: MenuChipProps<Value>): ReactElement {
  const actions = options.map((option) => ({
    label: option.label,
    isSelected: option.value === value,
    onPress: () => onChange(option.value),
  }));
  const label = actions.find(({ isSelected }) => isSelected)?.label ?? title;
  return <Chip label={label} icon={icon} hasChevron onPress={() => showMenu({ title, actions })} />;
}
