import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { useTheme } from '../../theme/ThemeProvider';
import { getFontFamily } from '../../theme/typography';
import { hasArabic } from '../../utils/text';

export type TrendPoint = { label: string; value: number };

type TrendChartProps = {
  /** Oldest first, with distinct labels. Labels that do not fit are skipped. */
  points: TrendPoint[];
  domain: [number, number];
  /** What a screen reader says in place of the drawing. */
  description: string;
  height?: number;
};

/** The library's own side padding, which the chart gives back to its card. */
const CHART_INSET = 10;

/** A line chart whose time axis runs from the left in both languages. It draws nothing without points. */
export function TrendChart({ points, domain, description, height = 150 }: TrendChartProps): ReactElement | null {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  if (points.length === 0) return null;

  const isArabic = points.some(({ label }) => hasArabic(label));
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      style={{ height, direction: 'ltr', marginHorizontal: -CHART_INSET }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <View aria-hidden className="absolute" style={{ pointerEvents: 'none' }}>
        {width > 0 && (
          <LineChart
            data={points}
            xKey="label"
            series={[{ yKey: 'value', color: colors.link, strokeWidth: 3 }]}
            width={width}
            height={height}
            yDomain={domain}
            formatYLabel={(value) => value.toFixed(1)}
            labelStrategy="skip"
            showHorizontalGridLines
            area
            areaFill={{ fromColor: colors.accent, toColor: colors.accent, fromOpacity: 0.5, toOpacity: 0 }}
            dots={{ radius: 4, fill: colors.foreground, strokeWidth: 0 }}
            theme={{
              background: 'transparent',
              plotBackground: 'transparent',
              grid: colors.outline,
              axis: colors.outline,
              mutedText: colors.muted,
              typography: { fontFamily: getFontFamily('regular', isArabic), axisLabelSize: 11 },
            }}
          />
        )}
      </View>
    </View>
  );
}
