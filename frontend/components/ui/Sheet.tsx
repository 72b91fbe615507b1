import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useSelector } from '@legendapp/state/react';
import { type PropsWithChildren, type ReactElement, useEffect, useId, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { openSheetIds$ } from '../../stores/overlays';
import { session$ } from '../../stores/session';
import { useTheme } from '../../theme/ThemeProvider';
import { IconButton } from './IconButton';
import { SectionHeader } from './SectionHeader';
import { Text } from './Text';

type SheetProps = PropsWithChildren<{ title: string; subtitle?: string; onClose: () => void }>;

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.6} accessible={false} />;
}

/** Registers a sheet while it is mounted, and reports whether a later one covers it. */
function useIsCovered(): boolean {
  const id = useId();
  useEffect(() => {
    openSheetIds$.set((ids) => [...ids, id]);
    return () => void openSheetIds$.set((ids) => ids.filter((openId) => openId !== id));
  }, [id]);
  return useSelector(() => openSheetIds$.get().slice(0, -1).includes(id));
}

/** A bottom sheet that is open while it is mounted: `{isOpen && <Sheet onClose={…} />}`. */
export function Sheet({ title, subtitle, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const modal = useRef<BottomSheetModal>(null);
  const isMounted = useRef(false);
  const isCovered = useIsCovered();

  useLayoutEffect(() => {
    const sheet = modal.current;
    isMounted.current = true;
    Keyboard.dismiss();
    sheet?.present();
    return () => {
      isMounted.current = false;
      // The library's own close on unmount is cancelled when the keyboard hides, which leaves the sheet in its portal.
      sheet?.dismiss();
    };
  }, []);

  // A sheet is drawn above every screen, so it would cover the sign-in screen that a 401 opens.
  useEffect(() => session$.expiredAccountId.onChange(({ value }) => value && modal.current?.dismiss()), []);

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      modal.current?.dismiss();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <BottomSheetModal
      ref={modal}
      // An unmounted sheet still animates out and reports it, by which time another may have opened.
      onDismiss={() => isMounted.current && onClose()}
      stackBehavior="push"
      accessible={false}
      accessibilityRole="none"
      topInset={insets.top + 16}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundComponent={null}
      handleComponent={null}
    >
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        style={{ borderTopLeftRadius: 28, borderTopRightRadius: 28, backgroundColor: colors.background }}
      >
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          aria-hidden={isCovered}
          onAccessibilityEscape={() => modal.current?.dismiss()}
          className="w-full max-w-content gap-4 self-center px-5 pt-2.5"
          style={{ paddingBottom: insets.bottom + 20 }}
        >
          <View className="-mb-2 h-1 w-10 self-center rounded-full bg-outline" />
          <SectionHeader
            title={title}
            action={<IconButton icon="close" label={t('common.close')} onPress={() => modal.current?.dismiss()} />}
          />
          {subtitle ? (
            <Text variant="caption" tone="muted" className="-mt-4">
              {subtitle}
            </Text>
          ) : null}
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
