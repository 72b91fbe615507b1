import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGpa, useIsGpaLoading } from '../../hooks/gpa/useGpa';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { SectionHeader } from '../ui/SectionHeader';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { CumulativeChart } from './CumulativeChart';
import { CumulativeGauge } from './CumulativeGauge';

/** The GPA card of Home's side panel. */
export function GpaSummaryCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const gpa = useGpa();
  const isLoading = useIsGpaLoading();
  const { cumulative } = gpa.summary;
  return (
    <Card isAccent style={{ gap: 8, paddingTop: 12 }}>
      <SectionHeader
        title={t('gpa.yourGpa')}
        action={<Button variant="link" label={t('gpa.open')} onPress={() => navigation.navigate('Gpa')} />}
      />
      {isLoading ? (
        <Skeleton>
          <SkeletonBlock className="h-64 rounded-button" />
        </Skeleton>
      ) : (
        <>
          <CumulativeGauge {...gpa} />
          <CumulativeChart {...gpa} />
          {cumulative.gpa === null && (
            <Text variant="caption" tone="muted" align="center">
              {t(cumulative.unknownReason ? 'gpa.strip.needsAttention' : 'gpa.strip.empty')}
            </Text>
          )}
        </>
      )}
    </Card>
  );
}
