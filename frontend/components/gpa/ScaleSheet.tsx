import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGpaState } from '../../hooks/gpa/useGpa';
import { editGpa } from '../../services/gpa/edits';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { GRADE_POINTS, SCALES } from '../../utils/gpa/scales';
import type { GpaScale } from '../../utils/gpa/types';
import { Icon } from '../ui/Icon';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { getScaleLabel } from './labels';

type ScaleOptionProps = { scale: GpaScale; isSelected: boolean; onPress: () => void };

function ScaleOption({ scale, isSelected, onPress }: ScaleOptionProps): ReactElement {
  const entries = Object.entries(GRADE_POINTS[scale]);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${getScaleLabel(scale)}: ${entries.map((entry) => entry.join(' ')).join(', ')}`}
      onPress={onPress}
      className={`gap-1.5 rounded-button border px-3.5 py-3 ${isSelected ? 'border-link' : 'border-outline'}`}
    >
      <View className="flex-row items-center gap-2">
        <Icon name={isSelected ? 'radio-button-on' : 'radio-button-off'} tone={isSelected ? 'link' : 'muted'} />
        <Text variant="label" className="flex-1">
          {getScaleLabel(scale)}
        </Text>
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-1">
        {entries.map(([grade, points]) => (
          <View key={grade}>
            <Text variant="small" weight="semibold" align="center" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {grade}
            </Text>
            <Text
              variant="small"
              weight="regular"
              tone="muted"
              align="center"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {String(points)}
            </Text>
          </View>
        ))}
      </View>
    </Touchable>
  );
}

export function ScaleSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const selectedScale = useGpaState().record.scale;

  function selectScale(scale: GpaScale): void {
    if (scale !== selectedScale) void editGpa({ type: 'update_settings', settings: { scale } });
    onClose();
  }

  return (
    <Sheet title={t('gpa.scale')} subtitle={t('gpa.scaleHint')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('gpa.scale')} className="gap-2.5">
        {SCALES.map((scale) => (
          <ScaleOption
            key={scale}
            scale={scale}
            isSelected={scale === selectedScale}
            onPress={() => selectScale(scale)}
          />
        ))}
      </View>
    </Sheet>
  );
}
