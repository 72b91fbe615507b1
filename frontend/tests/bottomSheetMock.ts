import { type PropsWithChildren, type Ref, useImperativeHandle } from 'react';

// The library's own mock, with a modal that reports its dismissal.
function BottomSheetModal({
  ref,
  onDismiss,
  children,
}: PropsWithChildren<{ ref: Ref<unknown>; onDismiss: () => void }>) {
  useImperativeHandle(ref, () => ({ present: () => undefined, dismiss: onDismiss }));
  return children;
}

module.exports = {
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  BottomSheetModal,
  useBottomSheetInternal: () => null,
};
