import { useSelector } from '@legendapp/state/react';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast$ } from '../../stores/overlays';
import { enterAnimation, exitAnimation } from '../../theme/motion';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const VISIBLE_MS = 4000;
const VISIBLE_WITH_ACTION_MS = 8000;
/** Below the header, so that the back button stays reachable, and never under the keyboard. */
const TOP_OFFSET = 64;
const ICONS = {
  success: { name: 'checkmark-circle', tone: 'success' },
  error: { name: 'alert-circle', tone: 'danger' },
  info: { name: 'information-circle', tone: 'link' },
} as const;

export function ToastHost(): ReactElement | null {
  const toast = useSelector(() => toast$.get());
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => toast$.set(undefined), toast.action ? VISIBLE_WITH_ACTION_MS : VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { action } = toast;
  return (
    <Animated.View
      entering={enterAnimation}
      exiting={exitAnimation}
      style={{
        position: 'absolute',
        top: insets.top + TOP_OFFSET,
        left: 20,
        right: 20,
        pointerEvents: action ? 'auto' : 'none',
      }}
    >
      <View
        role="status"
        className="min-h-[52px] w-full max-w-md flex-row items-center gap-3 self-center rounded-button border border-outline bg-surface px-4"
        style={{ boxShadow: '0 8px 24px rgba(0, 0, 0, 0.3)' }}
      >
        <Icon {...ICONS[toast.tone ?? 'info']} size={22} />
        <Text variant="caption" weight="medium" className="flex-1 py-3">
          {toast.message}
        </Text>
        {action && (
          <Button
            variant="link"
            label={action.label}
            onPress={() => {
              toast$.set(undefined);
              action.onPress();
            }}
          />
        )}
      </View>
    </Animated.View>
  );
}
