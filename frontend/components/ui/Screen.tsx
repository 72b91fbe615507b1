import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type PropsWithChildren, type ReactElement, type ReactNode, useContext } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StatusBanner } from './StatusBanner';

export type ScreenProps = PropsWithChildren<{
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** `dataUpdatedAt` of the screen's main query, for the offline banner. */
  savedAt?: number;
  /** Allows columns on a large screen, where other screens cap their line length. */
  isWide?: boolean;
  /** The content pads itself for the keyboard, so only the footer moves. */
  hasKeyboardPadding?: boolean;
}>;

/** The frame of every screen: safe areas, the status banner, a capped width and keyboard avoidance. */
export function Screen({
  header,
  footer,
  savedAt,
  isWide = false,
  hasKeyboardPadding = false,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const columnClass = `w-full self-center ${isWide ? 'max-w-wide' : 'max-w-content'}`;
  return (
    // The keyboard covers the bottom inset, so the offset takes it out of the padding.
    <KeyboardAvoidingView
      enabled={!hasKeyboardPadding}
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={{ flex: 1 }}
    >
      <View
        className="flex-1 bg-background"
        style={{
          paddingTop: insets.top,
          paddingBottom: bottomInset,
          paddingHorizontal: Math.max(insets.left, insets.right),
        }}
      >
        <StatusBanner savedAt={savedAt} />
        <View className={`flex-1 ${columnClass}`}>
          {header}
          <View className="flex-1">{children}</View>
        </View>
        {footer ? (
          <KeyboardStickyView enabled={hasKeyboardPadding} offset={{ opened: bottomInset }}>
            <View className="border-t border-outline bg-background">
              <View className={`px-5 py-3 ${columnClass}`}>{footer}</View>
            </View>
          </KeyboardStickyView>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}
