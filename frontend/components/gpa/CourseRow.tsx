import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { editGpa } from '../../services/gpa/edits';
import { isLetterGrade, type UngradedMark } from '../../utils/gpa/scales';
import { needsRegrading } from '../../utils/gpa/summarizeRecord';
import type { GpaCourse, GpaScale } from '../../utils/gpa/types';
import { joinDetails } from '../../utils/text';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Toggle } from '../ui/Toggle';
import { Touchable } from '../ui/Touchable';
import { formatCredits, getGradeLabel } from './labels';

const MARK_ICONS: Record<UngradedMark, IconName> = {
  pass: 'checkmark',
  no_credit: 'close',
  withdrawn: 'exit-outline',
  in_progress: 'hourglass-outline',
};

type CourseRowProps = GpaCourse & { termId: string; scale: GpaScale; isReplaced: boolean };

/** Takes the course's fields one by one, because each sync replaces every course object. */
export const CourseRow = memo(function CourseRow({
  termId,
  scale,
  isReplaced,
  ...course
}: CourseRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, grade, included } = course;
  const reference = { termId, courseId: course.id };
  const isExcluded = isLetterGrade(grade) && !included;
  const isOffScale = needsRegrading(course, scale);
  const mutedTone = isExcluded || isReplaced ? 'muted' : 'foreground';
  const details = joinDetails(
    formatCredits(course.credits),
    !isLetterGrade(grade) && getGradeLabel(grade),
    isOffScale && t('gpa.course.needsRegrading'),
    isExcluded && t('gpa.course.excluded'),
    isReplaced ? t('gpa.course.replaced') : course.replacesId && t('gpa.course.retake'),
  );

  return (
    <View className="flex-row items-center gap-3">
      <Touchable
        aria-label={joinDetails(name, isLetterGrade(grade) && grade, details)}
        onPress={() => navigation.navigate('GpaCourse', reference)}
        className="flex-1 flex-row items-center gap-3 py-1"
      >
        <View className="h-11 w-11 items-center justify-center rounded-input bg-surface">
          {isLetterGrade(grade) ? (
            <Text variant="label" tone={isOffScale ? 'warning' : mutedTone} maxFontSizeMultiplier={1.3}>
              {grade}
            </Text>
          ) : (
            <Icon name={MARK_ICONS[grade]} tone="muted" />
          )}
        </View>
        <View className="flex-1">
          <Text tone={mutedTone} style={isExcluded && { textDecorationLine: 'line-through' }}>
            {name}
          </Text>
          <Text variant="caption" tone={isOffScale ? 'warning' : 'muted'}>
            {details}
          </Text>
        </View>
      </Touchable>
      {isLetterGrade(grade) && (
        <Toggle
          label={t('gpa.course.include', { name })}
          isOn={included}
          onChange={(isOn) => editGpa({ type: 'update_course', ...reference, course: { included: isOn } })}
        />
      )}
    </View>
  );
});
