import { createNavigationContainerRef } from '@react-navigation/native';

/** Navigation for code outside a component. */
export const navigationRef = createNavigationContainerRef();

/** Closes every screen and shows the Home tab. */
export function resetToHome(): void {
  navigationRef.resetRoot({ index: 0, routes: [{ name: 'Tabs' }] });
}
