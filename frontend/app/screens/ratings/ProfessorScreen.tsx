import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EntryLayout } from '../../../components/ratings/EntryLayout';
import { EntryTitle } from '../../../components/ratings/EntryTitle';
import { ProfessorInsights } from '../../../components/ratings/ProfessorInsights';
import { RatingCard } from '../../../components/ratings/RatingCard';
import { Button } from '../../../components/ui/Button';
import { Chip } from '../../../components/ui/Chip';
import type { Figure } from '../../../components/ui/FigureRow';
import { formatCount, getLocalizedName } from '../../../locales/format';
import type { Schemas } from '../../../services/api/types';
import { formatDepartment } from '../../../services/ratings/labels';
import { openComparison } from '../../../services/ratings/navigation';
import { formatPercent, formatScore } from '../../../utils/ratings/figures';

const SHOWN_TAG_COUNT = 4;
const HIGH_TAKE_AGAIN_PERCENT = 75;

export function ProfessorScreen({ route: { params } }: StaticScreenProps<{ id: string }>): ReactElement {
  const { t } = useTranslation();
  return (
    <EntryLayout
      key={params.id}
      type="professor"
      id={params.id}
      renderSummary={(professor) => <ProfessorSummary professor={professor} />}
      renderSecondaryAction={({ id }) => (
        <Button variant="secondary" label={t('ratings.compare.title')} onPress={() => openComparison([id])} />
      )}
    />
  );
}

function ProfessorSummary({ professor }: { professor: Schemas['Professor'] }): ReactElement {
  const { t } = useTranslation();
  const { takeAgainPct, tags } = professor;
  const figures: Figure[] = [
    { value: formatScore(professor.avgDifficulty), caption: t('reviews.scores.difficulty') },
    {
      value: formatPercent(takeAgainPct),
      caption: t('ratings.takeAgain'),
      tone: (takeAgainPct ?? 0) >= HIGH_TAKE_AGAIN_PERCENT ? 'success' : 'foreground',
    },
    { value: formatCount(professor.reviewCount), caption: t('ratings.reviewsCaption') },
  ];
  return (
    <>
      <EntryTitle
        title={getLocalizedName(professor)}
        detail={formatDepartment(professor.department)}
        university={professor.university}
        status={professor.status}
      />
      <RatingCard
        score={professor.avgQuality}
        caption={t('reviews.scores.quality')}
        universityAverage={professor.universityAverage}
        figures={figures}
        starCounts={professor.starCounts}
      />
      {tags.length > 0 && (
        <View className="-my-1 flex-row flex-wrap gap-x-2">
          {tags.slice(0, SHOWN_TAG_COUNT).map(({ tag, count }) => (
            <Chip key={tag} label={`${t(`reviews.tags.${tag}`)} ${formatCount(count)}`} />
          ))}
        </View>
      )}
      <ProfessorInsights professor={professor} />
    </>
  );
}
