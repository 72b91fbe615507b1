import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../services/api/types';
import { Text } from '../ui/Text';

const TONES = { reserved: 'warning', sold: 'foreground', hidden: 'danger' } as const;

/** Names every status but `active`. */
export function ListingStatusBadge({ status }: { status: Schemas['ListingStatus'] }): ReactElement | null {
  const { t } = useTranslation();
  if (status === 'active') return null;
  return (
    <View className="rounded-full border border-outline bg-background px-2.5 py-0.5">
      <Text variant="small" weight="semibold" tone={TONES[status]}>
        {t(`market.statuses.${status}`)}
      </Text>
    </View>
  );
}
