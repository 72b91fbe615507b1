import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getScoreFill } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon } from './Icon';
import { Text } from './Text';

/** An average from 1 to 5 on its color, or an outlined star when there are no ratings. */
export function ScoreBadge({ score }: { score: number | null }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      className="h-[52px] w-[52px] items-center justify-center rounded-button"
      style={{ backgroundColor: score === null ? colors.surface : getScoreFill(score) }}
    >
      {score === null ? (
        <Icon name="star-outline" size={22} tone="muted" />
      ) : (
        <Text variant="heading" weight="bold" tone="onFill" maxFontSizeMultiplier={1.3}>
          {score.toFixed(1)}
        </Text>
      )}
    </View>
  );
}
