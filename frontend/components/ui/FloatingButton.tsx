import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type FloatingButtonProps = { label: string; onPress: () => void; isDisabled?: boolean };

/** The main action of a list, over its bottom corner. */
export function FloatingButton({ label, onPress, isDisabled = false }: FloatingButtonProps): ReactElement {
  const tone = isDisabled ? 'muted' : 'onAccent';
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={{ boxShadow: '0 6px 16px rgba(0, 0, 0, 0.3)' }}
      className={`absolute bottom-5 end-5 min-h-[52px] flex-row items-center gap-2 rounded-full px-6 ${isDisabled ? 'bg-outline' : 'bg-accent'}`}
    >
      <Icon name="add" size={22} tone={tone} />
      <Text variant="label" tone={tone}>
        {label}
      </Text>
    </Touchable>
  );
}
