import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactElement } from 'react';
import { ReportSheetHost } from '../components/moderation/ReportSheetHost';
import { BehindSheets } from '../components/overlays/BehindSheets';
import { ConfirmationHost } from '../components/overlays/ConfirmationHost';
import { MenuHost } from '../components/overlays/MenuHost';
import { ToastHost } from '../components/overlays/ToastHost';
import { useProfileRefresh } from '../hooks/account/useProfileRefresh';
import { useChatSync } from '../hooks/chat/useChatSync';
import { useGpaSync } from '../hooks/gpa/useGpaSync';
import { useDecisionSync } from '../hooks/moderation/useDecisionSync';
import { useNotificationDelivery } from '../hooks/notifications/useNotificationDelivery';
import { useLivePolls } from '../hooks/timeline/useLivePolls';

/** Work that continues whichever screen is open. As a leaf, it re-renders no screen. */
function BackgroundWork(): null {
  useProfileRefresh();
  useGpaSync();
  useChatSync();
  useLivePolls();
  useDecisionSync();
  useNotificationDelivery();
  return null;
}

/** Wraps the screens, inside the navigation context, with the app-wide sheets and toasts. */
export function AppShell({ children }: PropsWithChildren): ReactElement {
  return (
    <>
      <BottomSheetModalProvider>
        <BehindSheets>{children}</BehindSheets>
        <MenuHost />
        <ConfirmationHost />
        <ReportSheetHost />
        <BackgroundWork />
      </BottomSheetModalProvider>
      <ToastHost />
    </>
  );
}
