import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** The "Can't find it?" card that ends a list of results. */
export function SuggestCard({ subtitle, onPress }: { subtitle: string; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      onPress={() => onPress()}
      className="mt-4 flex-row items-center gap-3 rounded-card border border-dashed border-outline p-[18px]"
    >
      <Icon name="add-circle-outline" size={28} tone="link" />
      <View className="flex-1">
        <Text variant="label">{t('search.cantFind')}</Text>
        <Text variant="caption" tone="muted">
          {subtitle}
        </Text>
      </View>
    </Touchable>
  );
}
