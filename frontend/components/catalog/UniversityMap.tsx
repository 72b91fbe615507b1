import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import tileSet from '../../assets/map-tiles.json';
import { getLocalizedName } from '../../locales/format';
import { useTheme } from '../../theme/ThemeProvider';
import { type Coordinates, LABEL_WIDTH, layOutMap, type PlacedLabel } from '../../utils/catalog/mapLayout';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const MAP_HEIGHT = 200;
/** In dp per degree of latitude. */
const SCALES = { region: 13, area: 45 };

// Labels are moved from the center by a transform, which a right-to-left layout does not mirror.
function CityLabel({ city }: { city: PlacedLabel }): ReactElement {
  return (
    <View
      className="absolute items-center"
      style={{ width: LABEL_WIDTH, transform: [{ translateX: city.offsetX }, { translateY: city.offsetY + 8 }] }}
    >
      <View className="h-1 w-1 rounded-full bg-muted" />
      <Text variant="small" tone="muted" align="center" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {getLocalizedName(city)}
      </Text>
    </View>
  );
}

function Pin({ label }: { label: string }): ReactElement {
  return (
    <>
      <View className="absolute h-9 w-9 rounded-full bg-accent opacity-30" />
      <View className="absolute h-4 w-4 rounded-full border-2 border-white bg-accent" />
      {label ? (
        <View
          className="absolute max-w-[60%] rounded-full bg-accent px-3 py-0.5"
          style={{ transform: [{ translateY: -30 }] }}
        >
          <Text variant="caption" weight="semibold" tone="onAccent" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {label}
          </Text>
        </View>
      ) : null}
    </>
  );
}

/** A map around one point, drawn from bundled tiles. A press switches between the region and the surrounding area. */
export const UniversityMap = memo(function UniversityMap({
  lat,
  lng,
  label,
}: Coordinates & { label: string }): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const [width, setWidth] = useState(0);
  const [isZoomedIn, setIsZoomedIn] = useState(false);
  const scale = isZoomedIn ? SCALES.area : SCALES.region;
  const { landPath, viewBox, labels } = layOutMap(tileSet, { lat, lng, width, height: MAP_HEIGHT, scale });
  return (
    <Touchable
      aria-label={t(isZoomedIn ? 'catalog.map.zoomOut' : 'catalog.map.zoomIn', { label })}
      onPress={() => setIsZoomedIn(!isZoomedIn)}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      className="overflow-hidden rounded-card border border-outline"
    >
      <View
        aria-hidden
        className="items-center justify-center"
        style={{ height: MAP_HEIGHT, backgroundColor: isDark ? colors.background : colors.outline }}
      >
        {width > 0 && (
          <Svg width={width} height={MAP_HEIGHT} viewBox={viewBox} preserveAspectRatio="none">
            <Path d={landPath} fill={isDark ? colors.outline : colors.surface} />
          </Svg>
        )}
        {labels.map((city) => (
          <CityLabel key={`${city.lat},${city.lng}`} city={city} />
        ))}
        <Pin label={label} />
        <View className="absolute end-3 top-3 h-8 w-8 items-center justify-center rounded-full border border-outline bg-background">
          <Icon name={isZoomedIn ? 'remove' : 'add'} size={18} />
        </View>
      </View>
    </Touchable>
  );
});
