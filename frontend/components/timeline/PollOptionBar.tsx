import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type PollOptionBarProps = {
  text: string;
  /** Undefined while the counts are withheld. */
  percent: number | undefined;
  isChosen: boolean;
  /** The viewer's choice while the poll is open, and the winner after it closes. */
  isHighlighted: boolean;
  isDisabled: boolean;
  onPress: () => void;
};

export function PollOptionBar({
  text,
  percent,
  isChosen,
  isHighlighted,
  isDisabled,
  onPress,
}: PollOptionBarProps): ReactElement {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const hasResult = percent !== undefined;
  // The text crosses the bar and the track, so the light theme needs a pale bar for contrast.
  const barOpacity = isHighlighted && !isDark ? 0.3 : 1;
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      aria-label={hasResult ? t('timeline.poll.optionResult', { option: text, percent }) : text}
      disabled={isDisabled}
      onPress={() => onPress()}
      className="min-h-11 flex-row items-center gap-2 overflow-hidden rounded-input bg-surface px-3.5 py-2"
    >
      <View className="absolute inset-0" style={{ opacity: barOpacity }}>
        <ProgressBar fraction={(percent ?? 0) / 100} tone={isHighlighted ? 'accent' : 'outline'} className="flex-1" />
      </View>
      {!hasResult && <Icon name={isChosen ? 'radio-button-on' : 'radio-button-off'} size={18} tone="link" />}
      <View className="flex-1 flex-row items-center gap-1.5">
        <Text weight={isHighlighted ? 'medium' : 'regular'} className="shrink">
          {text}
        </Text>
        {hasResult && isChosen && <Icon name="checkmark-circle" size={17} />}
      </View>
      {hasResult && <Text variant="label">{`${percent}%`}</Text>}
    </Touchable>
  );
}
