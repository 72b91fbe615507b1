import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { listLetterGrades, UNGRADED_MARKS } from '../../utils/gpa/scales';
import type { GpaGrade, GpaScale } from '../../utils/gpa/types';
import { Field } from '../ui/Field';
import { ChoiceTile } from './ChoiceTile';
import { getGradeLabel } from './labels';

type GradePickerProps = { scale: GpaScale; value: string; onChange: (grade: GpaGrade) => void; error?: string };

export function GradePicker({ scale, value, onChange, error }: GradePickerProps): ReactElement {
  const { t } = useTranslation();
  const letterGrades = listLetterGrades(scale);
  // Two rows. Rounding down keeps the last tile of a row from wrapping.
  const letterWidth = `${Math.floor(1000 / Math.ceil(letterGrades.length / 2)) / 10}%` as const;

  function renderTile(grade: GpaGrade, width: `${number}%`): ReactElement {
    return (
      <View key={grade} className="p-1" style={{ width }}>
        <ChoiceTile label={getGradeLabel(grade)} isSelected={grade === value} onPress={() => onChange(grade)} />
      </View>
    );
  }

  return (
    <View role="radiogroup" aria-label={t('gpa.course.grade')} className="gap-4">
      <Field label={t('gpa.course.grade')} error={error}>
        <View className="-m-1 flex-row flex-wrap">{letterGrades.map((grade) => renderTile(grade, letterWidth))}</View>
      </Field>
      <Field label={t('gpa.course.notCounted')}>
        <View className="-m-1 flex-row flex-wrap">{UNGRADED_MARKS.map((mark) => renderTile(mark, '50%'))}</View>
      </Field>
    </View>
  );
}
