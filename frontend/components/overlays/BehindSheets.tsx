import { useSelector } from '@legendapp/state/react';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { openSheetIds$ } from '../../stores/overlays';

/** Hides the screens from a screen reader while a sheet covers them. */
export function BehindSheets({ children }: PropsWithChildren): ReactElement {
  const isCovered = useSelector(() => openSheetIds$.get().length > 0);
  return (
    // A collapsable View would gain a native view when it is hidden, which moves the screens to a new parent.
    <View aria-hidden={isCovered} collapsable={false} className="flex-1">
      {children}
    </View>
  );
}
