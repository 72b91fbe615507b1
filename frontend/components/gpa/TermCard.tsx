import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatGpa } from '../../utils/gpa/formatGpa';
import { MAX_COURSE_COUNT } from '../../utils/gpa/limits';
import type { TermSummary } from '../../utils/gpa/summarizeRecord';
import type { GpaScale } from '../../utils/gpa/types';
import { joinDetails } from '../../utils/text';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';
import { CourseRow } from './CourseRow';
import { formatCredits, getCourseLabel } from './labels';

type TermCardProps = TermSummary & { scale: GpaScale; replacedIds: Set<string>; onOpenMenu: () => void };

export function TermCard({ term, result, cumulative, scale, replacedIds, onOpenMenu }: TermCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cumulativeText = t('gpa.term.cumulative', { gpa: formatGpa(cumulative.gpa) });
  return (
    <Card style={{ gap: 6, paddingBottom: 8 }}>
      <SectionHeader
        title={term.name}
        subtitle={
          term.courses.length > 0 ? joinDetails(formatCredits(result.credits), cumulativeText) : t('gpa.term.empty')
        }
        action={
          <View accessible role="group" aria-label={t('gpa.term.gpa', { name: term.name, gpa: formatGpa(result.gpa) })}>
            <Text variant="heading" tone="link">
              {formatGpa(result.gpa)}
            </Text>
          </View>
        }
      />
      <View>
        {term.courses.map((course) => (
          <CourseRow
            key={course.id}
            {...course}
            name={getCourseLabel(course, term)}
            termId={term.id}
            scale={scale}
            isReplaced={replacedIds.has(course.id)}
          />
        ))}
        <View className="flex-row items-center justify-between gap-3">
          {term.courses.length < MAX_COURSE_COUNT ? (
            <Button
              variant="link"
              icon="add"
              label={t('gpa.course.add')}
              className="shrink"
              onPress={() => navigation.navigate('GpaCourse', { termId: term.id })}
            />
          ) : (
            <Text variant="caption" tone="muted" className="shrink">
              {t('gpa.rejection.too_many_courses', { limit: MAX_COURSE_COUNT })}
            </Text>
          )}
          <IconButton
            icon="ellipsis-horizontal"
            variant="plain"
            tone="muted"
            label={t('gpa.term.options', { name: term.name })}
            onPress={onOpenMenu}
          />
        </View>
      </View>
    </Card>
  );
}
