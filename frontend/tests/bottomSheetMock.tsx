import { Portal, PortalProvider } from '@gorhom/portal';
import { type PropsWithChildren, type Ref, useImperativeHandle } from 'react';

// The library's own mock, with a modal that reports its dismissal and draws beside the screens, as the real one does.
function BottomSheetModal({
  ref,
  onDismiss,
  children,
}: PropsWithChildren<{ ref: Ref<unknown>; onDismiss: () => void }>) {
  useImperativeHandle(ref, () => ({ present: () => undefined, dismiss: onDismiss }));
  return <Portal>{children}</Portal>;
}

module.exports = {
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  BottomSheetModal,
  BottomSheetModalProvider: PortalProvider,
  useBottomSheetInternal: () => null,
};
