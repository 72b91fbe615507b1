import { CameraView, useCameraPermissions } from 'expo-camera';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { openSettings } from 'expo-linking';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, StyleSheet, View } from 'react-native';
import { parseIsbn } from '../../utils/market/isbn';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

type ScanProps = { onScan: (isbn: string) => void };

function Viewfinder({ onScan }: ScanProps): ReactElement {
  const { t } = useTranslation();
  const [permission, requestPermission, readPermission] = useCameraPermissions({ request: true });
  const [status, setStatus] = useState<'hint' | 'notIsbn' | 'unavailable'>('hint');
  // The camera reports a barcode in every frame, and keeps running while the sheet closes.
  const hasScanned = useRef(false);

  // The hook does not notice a permission that was granted in the phone's settings.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void readPermission();
    });
    return () => subscription.remove();
  }, [readPermission]);

  function handleBarcode({ data }: { data: string }): void {
    if (hasScanned.current) return;
    const parsed = parseIsbn(data);
    if (parsed.error) return setStatus('notIsbn');
    hasScanned.current = true;
    void notificationAsync(NotificationFeedbackType.Success);
    onScan(parsed.isbn);
  }

  if (permission?.granted === false) {
    const action = permission.canAskAgain
      ? { label: t('market.scanner.allow'), onPress: requestPermission }
      : { label: t('market.scanner.openSettings'), onPress: openSettings };
    return (
      <EmptyState
        icon="camera"
        title={t('market.scanner.permissionTitle')}
        message={t('market.scanner.permissionMessage')}
        action={action}
      />
    );
  }
  return (
    <>
      <View className="h-64 items-center justify-center overflow-hidden rounded-card bg-surface">
        {permission && (
          <CameraView
            style={StyleSheet.absoluteFill}
            barcodeScannerSettings={{ barcodeTypes: ['ean13'] }}
            onBarcodeScanned={handleBarcode}
            onMountError={() => setStatus('unavailable')}
          />
        )}
        <View className="h-32 w-3/4 rounded-button border-2 border-link" />
      </View>
      <Text tone={status === 'hint' ? 'muted' : 'warning'} align="center" aria-live="polite">
        {t(`market.scanner.${status}`)}
      </Text>
    </>
  );
}

/** Opens the camera, and reports the first barcode that is a valid ISBN. */
export function ScanButton({ onScan }: ScanProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function finishScan(isbn: string): void {
    setIsOpen(false);
    onScan(isbn);
  }

  return (
    <>
      <IconButton
        icon="barcode-outline"
        label={t('market.scanner.open')}
        variant="plain"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('market.scanner.open')} onClose={() => setIsOpen(false)}>
          <Viewfinder onScan={finishScan} />
        </Sheet>
      )}
    </>
  );
}
