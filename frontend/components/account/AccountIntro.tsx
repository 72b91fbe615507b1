import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import type { IconName } from '../ui/Icon';
import { Illustration } from '../ui/Illustration';
import { Text } from '../ui/Text';

type AccountIntroProps = PropsWithChildren<{ icon: IconName; title: string; subtitle: string }>;

/** The illustration and headline at the top of each sign-in step. */
export function AccountIntro({ icon, title, subtitle, children }: AccountIntroProps): ReactElement {
  return (
    <View className="gap-1 pb-3">
      <Illustration icon={icon} />
      <Text
        variant="figure"
        role="heading"
        align="center"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        className="mt-3"
      >
        {title}
      </Text>
      <Text tone="muted" align="center">
        {subtitle}
      </Text>
      {children}
    </View>
  );
}
