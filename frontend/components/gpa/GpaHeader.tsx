import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGpaState } from '../../hooks/gpa/useGpa';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { Header } from '../ui/Header';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { formatScaleMaximum, getScaleLabel } from './labels';
import { ScaleSheet } from './ScaleSheet';
import { SyncAlerts } from './SyncAlerts';
import { SyncLabel } from './SyncLabel';

export function GpaHeader(): ReactElement {
  const { t } = useTranslation();
  const { record, loadStatus } = useGpaState();
  const [isChoosingScale, setIsChoosingScale] = useState(false);

  const scaleButton = loadStatus === 'loaded' && (
    <Touchable
      aria-label={`${t('gpa.scale')}, ${getScaleLabel(record.scale)}`}
      onPress={() => setIsChoosingScale(true)}
      className="py-1"
    >
      <View className="min-h-9 flex-row items-center gap-1.5 rounded-full bg-surface px-3.5">
        <Text variant="caption" weight="medium" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {formatScaleMaximum(record.scale)}
        </Text>
        <Icon name="chevron-down" size={14} />
      </View>
    </Touchable>
  );
  return (
    <>
      <Header actions={scaleButton}>
        {/* The scale button is wider than the back button; the padding centers the title. */}
        <View className="items-center ps-6">
          <Text variant="heading" role="heading" align="center" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {t('gpa.title')}
          </Text>
          <SyncLabel />
        </View>
      </Header>
      <SyncAlerts />
      {isChoosingScale && <ScaleSheet onClose={() => setIsChoosingScale(false)} />}
    </>
  );
}
