import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import type { ColorToken } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = { name: IconName; size?: number; tone?: ColorToken; color?: string };

const DIRECTIONAL_ICON = /^(chevron|arrow|caret)-(back|forward)|^(send|log-in|log-out|arrow-undo|arrow-redo)/;

/** A decorative icon. One that points along the reading direction is mirrored in Arabic. */
export function Icon({ name, size = 20, tone = 'foreground', color }: IconProps): ReactElement {
  const { colors, isRtl } = useTheme();
  const style = isRtl && DIRECTIONAL_ICON.test(name) ? { transform: [{ scaleX: -1 }] } : undefined;
  return <Ionicons name={name} size={size} color={color ?? colors[tone]} style={style} aria-hidden />;
}
