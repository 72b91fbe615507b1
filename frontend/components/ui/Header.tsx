import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { IconButton } from './IconButton';
import { Text } from './Text';

type HeaderProps = {
  title?: string;
  /** A form closes; any other screen goes back. */
  isForm?: boolean;
  actions?: ReactNode;
  /** Replaces the centered title. */
  children?: ReactNode;
};

/** The header of a stack screen. */
export function Header({ title, isForm = false, actions, children }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-2 px-5 py-2">
      <IconButton
        icon={isForm ? 'close' : 'chevron-back'}
        label={t(isForm ? 'common.close' : 'common.back')}
        onPress={navigation.goBack}
      />
      <View className="flex-1">
        {children ??
          (title ? (
            <Text
              variant="heading"
              role="heading"
              align="center"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {title}
            </Text>
          ) : null)}
      </View>
      <View className="min-w-11 flex-row items-center justify-end gap-2">{actions}</View>
    </View>
  );
}

type TabHeaderProps = { title: string; overline?: string; actions?: ReactNode };

/** The large header of a tab. */
export function TabHeader({ title, overline, actions }: TabHeaderProps): ReactElement {
  return (
    <View className="min-h-[68px] flex-row items-center gap-2 px-5 pb-2 pt-3">
      <View className="flex-1">
        {overline ? (
          <Text tone="muted" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} className="-mb-1">
            {overline}
          </Text>
        ) : null}
        <Text variant="title" role="heading" numberOfLines={1} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {title}
        </Text>
      </View>
      {actions}
    </View>
  );
}
