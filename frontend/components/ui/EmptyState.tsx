import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import type { IconName } from './Icon';
import { Illustration } from './Illustration';
import { Text } from './Text';

type EmptyStateProps = {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void; isDisabled?: boolean };
};

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View className="w-full max-w-sm items-center gap-2 self-center px-4 py-10">
      <Illustration icon={icon} />
      <Text variant="heading" align="center" className="mt-3">
        {title}
      </Text>
      {message ? (
        <Text tone="muted" align="center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} isCompact className="mt-3 min-w-40" />}
    </View>
  );
}
