import type { StaticScreenProps } from '@react-navigation/native';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UniversityMap } from '../../../components/catalog/UniversityMap';
import { EntryLayout } from '../../../components/ratings/EntryLayout';
import { EntryTitle } from '../../../components/ratings/EntryTitle';
import { RankingPreview } from '../../../components/ratings/RankingPreview';
import { RatingCard } from '../../../components/ratings/RatingCard';
import { Button } from '../../../components/ui/Button';
import { useRanking } from '../../../hooks/ratings/useRanking';
import { getCityName } from '../../../locales/cities';
import { getCountryName } from '../../../locales/countries';
import { getLocalizedName } from '../../../locales/format';
import { showError } from '../../../services/api/errors';
import type { Schemas } from '../../../services/api/types';
import { formatScore } from '../../../utils/ratings/figures';
import { joinDetails } from '../../../utils/text';

type UniversityProps = { university: Schemas['University'] };

export function UniversityScreen({ route: { params } }: StaticScreenProps<{ id: string }>): ReactElement {
  const professors = useRanking(params.id, 'professor').query;
  const courses = useRanking(params.id, 'course').query;
  return (
    <EntryLayout
      key={params.id}
      type="university"
      id={params.id}
      onRefresh={() => Promise.all([professors.refetch(), courses.refetch()])}
      renderSummary={(university) => (
        <>
          <UniversityRating university={university} />
          <RankingPreview university={university} type="professor" query={professors} />
          <RankingPreview university={university} type="course" query={courses} />
          {university.lat !== null && university.lng !== null && (
            <UniversityMap
              lat={university.lat}
              lng={university.lng}
              label={getCityName(university.city) || getLocalizedName(university)}
            />
          )}
        </>
      )}
      renderSecondaryAction={(university) => <WebsiteButton university={university} />}
    />
  );
}

function WebsiteButton({ university: { website } }: UniversityProps): ReactElement | null {
  const { t } = useTranslation();
  if (!/^https?:\/\//i.test(website)) return null;
  return <Button variant="secondary" label={t('ratings.website')} onPress={() => openURL(website).catch(showError)} />;
}

function UniversityRating({ university }: UniversityProps): ReactElement {
  const { t } = useTranslation();
  const figures = [
    { value: formatScore(university.avgFacilities), caption: t('reviews.scores.facilities') },
    { value: formatScore(university.avgPrograms), caption: t('reviews.scores.programs') },
    { value: formatScore(university.avgStudentLife), caption: t('reviews.scores.studentLife') },
  ];
  return (
    <>
      <EntryTitle
        title={getLocalizedName(university)}
        detail={joinDetails(getCityName(university.city), getCountryName(university.countryCode))}
        status={university.status}
      />
      <RatingCard
        score={university.avgOverall}
        caption={t('ratings.overall')}
        figures={figures}
        starCounts={university.starCounts}
      />
    </>
  );
}
