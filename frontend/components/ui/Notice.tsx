import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '../../theme/colors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type NoticeProps = PropsWithChildren<{ icon: IconName; message: string; title?: string; tone?: ColorToken }>;

/** A filled block that explains a state. Children, such as a link button, go under the message. */
export function Notice({ icon, message, title, tone = 'link', children }: NoticeProps): ReactElement {
  return (
    <View className="flex-row gap-3 rounded-button bg-surface p-4">
      <Icon name={icon} tone={tone} />
      <View className="flex-1 items-start">
        {title ? <Text variant="label">{title}</Text> : null}
        <Text variant="caption" tone={title ? 'muted' : 'foreground'}>
          {message}
        </Text>
        {/* A link's 44 dp target overlaps the padding. */}
        {children ? <View className="-mb-2.5 max-w-full items-start">{children}</View> : null}
      </View>
    </View>
  );
}
