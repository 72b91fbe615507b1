import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { fills } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon, type IconName } from './Icon';

/** An icon on a gradient disc with two halos. */
export function Illustration({ icon, size = 76 }: { icon: IconName; size?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden className="self-center rounded-full bg-accent/10 p-3.5">
      <View className="rounded-full bg-accent/15 p-3.5">
        <LinearGradient
          colors={[fills.lilac, colors.accent]}
          start={{ x: 0, y: 0 }}
          end={{ x: 0.7, y: 0.7 }}
          style={{ width: size, height: size, borderRadius: size, alignItems: 'center', justifyContent: 'center' }}
        >
          <Icon name={icon} size={size * 0.46} tone="onAccent" />
        </LinearGradient>
      </View>
    </View>
  );
}
