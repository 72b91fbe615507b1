import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGpa, useIsGpaLoading } from '../../hooks/gpa/useGpa';
import { formatGpa } from '../../utils/gpa/formatGpa';
import { Icon } from '../ui/Icon';
import { SkeletonBlock } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { formatCredits } from './labels';

/** Home's one-line GPA on a phone. */
export function GpaStrip(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { cumulative, latestChange } = useGpa().summary;
  const isLoading = useIsGpaLoading();
  const isFalling = (latestChange ?? 0) < 0;

  function getDetail(): string {
    if (cumulative.unknownReason) return t('gpa.strip.needsAttention');
    if (cumulative.gpa === null) return t('gpa.strip.empty');
    if (!latestChange) return formatCredits(cumulative.credits);
    return t(isFalling ? 'gpa.strip.down' : 'gpa.strip.up', { change: formatGpa(Math.abs(latestChange)) });
  }

  if (isLoading) return <SkeletonBlock className="h-12 rounded-[20px]" />;
  const title = cumulative.gpa === null ? t('gpa.title') : t('gpa.strip.title', { gpa: formatGpa(cumulative.gpa) });
  return (
    <Touchable
      aria-label={`${title}, ${getDetail()}`}
      onPress={() => navigation.navigate('Gpa')}
      className="min-h-12 flex-row items-center gap-2.5 rounded-[20px] bg-surface px-4 py-1.5"
    >
      <Icon name={isFalling ? 'trending-down' : 'trending-up'} tone={isFalling ? 'warning' : 'success'} />
      <View className="flex-1 flex-row flex-wrap items-baseline gap-x-1.5">
        <Text variant="label">{title}</Text>
        <Text variant="caption" tone="muted">
          {getDetail()}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Touchable>
  );
}
