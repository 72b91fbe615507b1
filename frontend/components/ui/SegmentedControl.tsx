import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type Option<Value> = { value: Value; label: string };

type SegmentedControlProps<Value> = {
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap rounded-3xl bg-surface px-1">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            onPress={() => {
              void selectionAsync();
              onChange(option.value);
            }}
            className="min-w-11 max-w-full grow py-1"
          >
            <View
              className={`min-h-9 grow justify-center rounded-[20px] px-0.5 ${isSelected ? 'bg-accent' : 'bg-surface'}`}
            >
              <Text variant="caption" weight="semibold" tone={isSelected ? 'onAccent' : 'muted'} align="center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
