import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getLocalizedName } from '../../locales/format';
import type { Schemas } from '../../services/api/types';
import { formatEntryDetails } from '../../services/search/entryDetails';
import { joinDetails } from '../../utils/text';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type UniversityOptionProps = {
  university: Schemas['EntrySummary'];
  isSelected: boolean;
  onPress: (university: Schemas['EntrySummary']) => void;
};

export const UniversityOption = memo(function UniversityOption({
  university,
  isSelected,
  onPress,
}: UniversityOptionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress(university)}
      className="flex-row items-center gap-3 border-b border-outline py-3"
    >
      <View className="h-11 w-11 items-center justify-center rounded-input bg-surface">
        <Icon name="school" tone="link" />
      </View>
      <View className="flex-1">
        <Text variant="label" numberOfLines={3}>
          {getLocalizedName(university)}
        </Text>
        <Text variant="caption" tone="muted">
          {joinDetails(formatEntryDetails(university), university.status === 'pending' && t('common.pending'))}
        </Text>
      </View>
      {isSelected && <Icon name="checkmark-circle" size={24} tone="link" />}
    </Touchable>
  );
});
