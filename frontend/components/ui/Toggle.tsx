import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { timing } from '../../theme/motion';
import { useTheme } from '../../theme/ThemeProvider';
import { Touchable } from './Touchable';

type ToggleProps = { label: string; isOn: boolean; onChange: (isOn: boolean) => void; isDisabled?: boolean };

const THUMB_SIZE = 20;
const THUMB_TRAVEL = 18;

export function Toggle({ label, isOn, onChange, isDisabled = false }: ToggleProps): ReactElement {
  const { colors, isRtl } = useTheme();
  const offset = isOn ? THUMB_TRAVEL * (isRtl ? -1 : 1) : 0;
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: withTiming(offset, timing) }] }), [offset]);
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => {
        void selectionAsync();
        onChange(!isOn);
      }}
      className={`h-11 w-11 justify-center ${isDisabled ? 'opacity-50' : ''}`}
    >
      <View className={`flex-row rounded-full p-[3px] ${isOn ? 'bg-accent' : 'bg-outline'}`}>
        <Animated.View
          style={[
            { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: THUMB_SIZE, backgroundColor: colors.onAccent },
            thumbStyle,
          ]}
        />
      </View>
    </Touchable>
  );
}
