import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';

const TABS = {
  Home: { icon: 'home', labelKey: 'common.tabs.home' },
  Ratings: { icon: 'star', labelKey: 'common.tabs.ratings' },
  Market: { icon: 'book', labelKey: 'common.tabs.market' },
  Assistant: { icon: 'sparkles', labelKey: 'common.tabs.assistant' },
  Profile: { icon: 'person', labelKey: 'common.tabs.profile' },
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      role="tablist"
      className="flex-row border-t border-outline bg-background"
      style={{ paddingBottom: insets.bottom, paddingHorizontal: Math.max(insets.left, insets.right) }}
    >
      {state.routes.map((route, index) => {
        const { icon, labelKey } = TABS[route.name as keyof typeof TABS];
        const isSelected = index === state.index;
        const tone = isSelected ? 'link' : 'muted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={isSelected}
            onPress={() => {
              void selectionAsync();
              // A list that calls useScrollToTop listens for this event.
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(route.name, route.params);
            }}
            className="flex-1 items-center gap-0.5 pb-1.5 pt-2.5"
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={24} tone={tone} />
            <Text variant="small" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
