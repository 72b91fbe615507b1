import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView } from 'react-native';

/** One line of chips that scrolls sideways, through the screen padding. */
export function ChipRow({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      className="-mx-5 grow-0"
      contentContainerClassName="items-center gap-2 px-5"
    >
      {children}
    </ScrollView>
  );
}
