import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../services/api/types';
import { formatEntryName, formatReviewSummary } from '../../services/ratings/labels';
import { openEntry } from '../../services/search/openEntry';
import { formatScore } from '../../utils/ratings/figures';
import { Button } from '../ui/Button';
import { SectionHeader } from '../ui/SectionHeader';
import { ScoreRow } from './ScoreRow';

const COLLAPSED_COUNT = 3;

/** A course's professors, ranked by their reviews in that course. */
export function CourseProfessors({ professors }: { professors: Schemas['CourseProfessor'][] }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const toggleLabel = t(isExpanded ? 'ratings.showLess' : 'common.seeAll');
  return (
    <View>
      <SectionHeader
        title={t('ratings.courseProfessors.title')}
        subtitle={t(professors.length > 0 ? 'ratings.courseProfessors.subtitle' : 'ratings.courseProfessors.empty')}
        action={
          professors.length > COLLAPSED_COUNT && (
            <Button variant="link" label={toggleLabel} onPress={() => setIsExpanded(!isExpanded)} />
          )
        }
      />
      {(isExpanded ? professors : professors.slice(0, COLLAPSED_COUNT)).map((professor) => (
        <ScoreRow
          key={professor.id}
          score={professor.avgQuality}
          title={formatEntryName(professor)}
          details={[
            t('ratings.difficultyValue', { score: formatScore(professor.avgDifficulty) }),
            formatReviewSummary(professor),
          ]}
          onPress={() => openEntry({ type: 'professor', id: professor.id })}
        />
      ))}
    </View>
  );
}
