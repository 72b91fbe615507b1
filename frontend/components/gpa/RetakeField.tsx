import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGpa } from '../../hooks/gpa/useGpa';
import { joinDetails } from '../../utils/text';
import { Notice } from '../ui/Notice';
import { Select } from '../ui/Select';
import { getCourseLabel, getGradeLabel } from './labels';

const SEARCHABLE_OPTION_COUNT = 8;

type RetakeFieldProps = { termId: string; value: string; onChange: (replacesId: string) => void };

/** Chooses the earlier attempt, among the courses of earlier terms, latest first. */
export function RetakeField({ termId, value, onChange }: RetakeFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const { record, summary } = useGpa();
  const terms = summary.terms.map(({ term }) => term);
  const termIndex = terms.findIndex(({ id }) => id === termId);
  const attempts = terms.flatMap((term, index) =>
    term.courses
      // Reordering can put the chosen attempt in a later term.
      .filter(({ id }) => index < termIndex || id === value)
      .map((course) => ({
        value: course.id,
        label: joinDetails(getCourseLabel(course, term), getGradeLabel(course.grade), term.name),
      })),
  );
  const startingHint = record.starting && t('gpa.course.replacesStartingHint');
  if (attempts.length === 0 && !value) {
    return startingHint ? <Notice icon="repeat" message={startingHint} /> : null;
  }

  return (
    <Select
      label={t('gpa.course.replaces')}
      hint={value ? t('gpa.course.replacesHint') : startingHint}
      placeholder={t('gpa.course.notRetake')}
      options={[{ value: '', label: t('gpa.course.notRetake') }, ...attempts.reverse()]}
      isSearchable={attempts.length > SEARCHABLE_OPTION_COUNT}
      value={value}
      onChange={onChange}
    />
  );
}
