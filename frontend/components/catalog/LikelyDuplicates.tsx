import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { EntryValues } from '../../hooks/catalog/entrySchema';
import { useLikelyDuplicates } from '../../hooks/catalog/useLikelyDuplicates';
import type { ChosenEntry } from '../../services/catalog/suggest';
import { EntryRow } from '../search/EntryRow';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

type LikelyDuplicatesProps = { control: Control<EntryValues>; onChoose: (entry: ChosenEntry) => void };

export function LikelyDuplicates({ control, onChoose }: LikelyDuplicatesProps): ReactElement | null {
  const { t } = useTranslation();
  const duplicates = useLikelyDuplicates(control);
  if (duplicates.length === 0) return null;
  return (
    <Card isAccent aria-live="polite">
      <View>
        <Text variant="heading" role="heading">
          {t('catalog.duplicatesTitle')}
        </Text>
        {duplicates.map((entry) => (
          <EntryRow key={entry.id} entry={entry} showsUniversity={false} onPress={onChoose} />
        ))}
      </View>
      <Text variant="caption" tone="muted">
        {t('catalog.duplicatesHint')}
      </Text>
    </Card>
  );
}
