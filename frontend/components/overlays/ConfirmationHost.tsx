import { useSelector } from '@legendapp/state/react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { confirmation$ } from '../../stores/overlays';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

export function ConfirmationHost(): ReactElement | null {
  const { t } = useTranslation();
  const confirmation = useSelector(() => confirmation$.get());
  if (!confirmation) return null;

  const submitAnswer = (isConfirmed: boolean): void => {
    confirmation$.set(undefined);
    confirmation.resolve(isConfirmed);
  };
  return (
    <Sheet key={confirmation.title} title={confirmation.title} onClose={() => submitAnswer(false)}>
      <Text tone="muted">{confirmation.message}</Text>
      <View className="gap-2">
        <Button
          label={confirmation.confirmLabel}
          variant={confirmation.isDestructive ? 'danger' : 'primary'}
          onPress={() => submitAnswer(true)}
        />
        <Button label={t('common.cancel')} variant="link" onPress={() => submitAnswer(false)} />
      </View>
    </Sheet>
  );
}
