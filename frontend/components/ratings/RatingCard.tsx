import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatCount } from '../../locales/format';
import { formatScore, MAX_SCORE } from '../../utils/ratings/figures';
import { Card } from '../ui/Card';
import { type Figure, FigureRow } from '../ui/FigureRow';
import { Gauge } from '../ui/Gauge';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

type RatingCardProps = {
  score: number | null;
  caption: string;
  universityAverage?: number | null;
  figures: Figure[];
  starCounts: number[];
};

/** The accent card of a detail screen: the gauge, the other averages and the distribution of scores. */
export function RatingCard({ score, caption, universityAverage, figures, starCounts }: RatingCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card isAccent>
      <Gauge
        value={score}
        max={MAX_SCORE}
        valueText={formatScore(score)}
        caption={caption}
        marker={score && universityAverage}
      />
      {score === null ? (
        <View>
          <Text variant="heading" align="center">
            {t('common.noRatings')}
          </Text>
          <Text variant="caption" tone="muted" align="center">
            {t('ratings.noRatingsHint')}
          </Text>
        </View>
      ) : (
        <>
          {universityAverage ? (
            <Text variant="caption" tone="muted" align="center">
              {t('ratings.universityAverage', { score: formatScore(universityAverage) })}
            </Text>
          ) : null}
          <FigureRow figures={figures} />
          <StarDistribution starCounts={starCounts} />
        </>
      )}
    </Card>
  );
}

function StarDistribution({ starCounts }: { starCounts: number[] }): ReactElement {
  const { t } = useTranslation();
  const reviewCount = starCounts.reduce((sum, count) => sum + count, 0);
  const rows = starCounts.map((count, index) => ({ stars: index + 1, count })).reverse();
  return (
    <View>
      {rows.map(({ stars, count }) => (
        <View
          key={stars}
          accessible
          role="group"
          aria-label={`${t('ratings.starsLabel', { stars })}: ${t('ratings.reviewCount', { count })}`}
          className="flex-row items-center gap-2"
        >
          <Text variant="caption" tone="muted" align="center" className="min-w-4">
            {String(stars)}
          </Text>
          <ProgressBar fraction={count / reviewCount} className="h-2 flex-1 rounded-full" />
          <Text variant="caption" tone="muted" align="end" className={reviewCount < 1000 ? 'min-w-7' : 'min-w-11'}>
            {formatCount(count)}
          </Text>
        </View>
      ))}
    </View>
  );
}
