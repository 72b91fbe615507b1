import type { ReactElement } from 'react';
import { type ScrollViewProps, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { Screen, type ScreenProps } from './Screen';

/** The height of a footer with one button, and room for the error under the focused field. */
const FOCUSED_INPUT_CLEARANCE = 120;

/** A Screen whose content scrolls, with the screen padding, and keeps the focused input in view. */
export function ScrollScreen({
  refreshControl,
  children,
  ...screenProps
}: ScreenProps & Pick<ScrollViewProps, 'refreshControl'>): ReactElement {
  return (
    <Screen {...screenProps} hasKeyboardPadding>
      <KeyboardAwareScrollView
        bottomOffset={FOCUSED_INPUT_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        refreshControl={refreshControl}
      >
        <View className="gap-4 px-5 pb-8 pt-2">{children}</View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}
