import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

/** React Native reads the layout direction once at start, so a change needs a reload. */
export async function applyPhoneLayoutDirection(isRtl: boolean): Promise<void> {
  I18nManager.allowRTL(isRtl);
  I18nManager.forceRTL(isRtl);
  if (I18nManager.isRTL !== isRtl) await reloadAppAsync();
}
