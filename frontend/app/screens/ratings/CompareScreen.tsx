import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useQueries } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ChipRow } from '../../../components/ratings/ChipRow';
import { ComparedProfessorPicker } from '../../../components/ratings/ComparedProfessorPicker';
import { ComparisonHeader } from '../../../components/ratings/ComparisonHeader';
import { ComparisonTable } from '../../../components/ratings/ComparisonTable';
import { Button } from '../../../components/ui/Button';
import { Chip } from '../../../components/ui/Chip';
import { Header } from '../../../components/ui/Header';
import { Notice } from '../../../components/ui/Notice';
import { QueryFallback } from '../../../components/ui/QueryFallback';
import { ScrollScreen } from '../../../components/ui/ScrollScreen';
import { Skeleton, SkeletonBlock } from '../../../components/ui/Skeleton';
import { buildEntryQuery } from '../../../services/ratings/entries';
import { listComparableCourses, MAX_COMPARED_COUNT } from '../../../utils/ratings/compare';

/** `ids` holds the professors' IDs, separated by commas. */
type CompareScreenProps = StaticScreenProps<{ ids: string; courseId?: string }>;

export function CompareScreen({ route: { params } }: CompareScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ids = [...new Set(params.ids.split(','))].slice(0, MAX_COMPARED_COUNT);
  // With one professor there is nothing to compare yet, so the picker opens at once.
  const [isPicking, setIsPicking] = useState(ids.length === 1);
  const queries = useQueries({ queries: ids.map((id) => buildEntryQuery('professor', id)) });
  const professors = queries.flatMap((query) => query.data ?? []);
  const missingQuery = queries.find((query) => !query.data);
  const [firstProfessor] = professors;
  const courses = listComparableCourses(professors);
  const courseId = courses.find(({ id }) => id === params.courseId)?.id;

  function addProfessor({ id }: { id: string }): void {
    Keyboard.dismiss();
    setIsPicking(false);
    navigation.setParams({ ids: [...ids, id].join(',') });
  }

  function removeProfessor(removedId: string): void {
    navigation.setParams({ ids: professors.flatMap(({ id }) => (id === removedId ? [] : id)).join(',') });
  }

  const addButton = <Button icon="add" label={t('ratings.compare.add')} onPress={() => setIsPicking(true)} />;
  return (
    <ScrollScreen
      header={<Header title={t('ratings.compare.title')} />}
      footer={firstProfessor && ids.length < MAX_COMPARED_COUNT && addButton}
      savedAt={queries[0]?.dataUpdatedAt}
    >
      {missingQuery ? (
        <QueryFallback query={missingQuery} skeleton={<ComparisonSkeleton />} />
      ) : (
        <>
          {ids.length === 1 && <Notice icon="git-compare-outline" message={t('ratings.compare.hint')} />}
          {courses.length > 0 && (
            <ChipRow>
              {[{ id: undefined, code: t('ratings.compare.allCourses') }, ...courses].map(({ id, code }) => (
                <Chip
                  key={id ?? 'all'}
                  label={code}
                  isSelected={id === courseId}
                  onPress={() => navigation.setParams({ courseId: id })}
                />
              ))}
            </ChipRow>
          )}
          <ComparisonHeader professors={professors} onRemove={removeProfessor} />
          <ComparisonTable professors={professors} courseId={courseId} />
        </>
      )}
      {isPicking && firstProfessor && (
        <ComparedProfessorPicker
          colleague={firstProfessor}
          excludedIds={professors.map(({ id }) => id)}
          onPick={addProfessor}
          onClose={() => setIsPicking(false)}
        />
      )}
    </ScrollScreen>
  );
}

function ComparisonSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock className="h-9 w-3/4 rounded-full" />
      <SkeletonBlock className="h-28 rounded-card" />
      <SkeletonBlock className="h-80 rounded-hero" />
    </Skeleton>
  );
}
