import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../services/api/types';
import { Text } from '../ui/Text';

export function FieldChanges({ changes }: { changes: Schemas['FieldChange'][] }): ReactElement | null {
  const { t } = useTranslation();
  if (changes.length === 0) return null;

  return (
    <View className="gap-3 rounded-button bg-surface px-4 py-3">
      {changes.map(({ field, oldValue, newValue }) => (
        <View key={field}>
          <Text variant="caption" tone="muted">
            {t(`moderation.fields.${field}`)}
          </Text>
          <Text variant="label">{newValue || t('moderation.corrections.empty')}</Text>
          <Text variant="caption" tone="muted">
            {t('moderation.corrections.oldValue', { value: oldValue || t('moderation.corrections.empty') })}
          </Text>
        </View>
      ))}
    </View>
  );
}
