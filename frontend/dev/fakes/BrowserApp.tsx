import { useSelector } from '@legendapp/state/react';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { App } from '../../app/App';
import { settings$ } from '../../stores/settings';

/** Stands in for I18nManager, which does nothing in a browser. */
export function BrowserApp(): ReactElement {
  const language = useSelector(settings$.language);
  const dir = language === 'ar' ? 'rtl' : 'ltr';
  useEffect(() => void Object.assign(document.documentElement, { dir, lang: language }), [dir, language]);
  return (
    <View {...{ dir }} style={{ flex: 1, overflow: 'hidden' }}>
      <App />
    </View>
  );
}
