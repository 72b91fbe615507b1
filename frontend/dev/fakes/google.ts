import { menu$, showMenu } from '../../stores/overlays';

const TEST_LOGINS = ['layla', 'omar', 'salma', 'moderator', 'suspended'].map((name) => `${name}@palmcoast.example`);

/** Stands in for Google's account chooser. The dev server accepts an address as an ID token. */
export function chooseTestLogin(): Promise<string | null> {
  return new Promise((resolve) => {
    showMenu({
      title: 'Test logins',
      actions: TEST_LOGINS.map((email) => ({
        label: email,
        icon: 'person-circle-outline',
        onPress: () => resolve(email),
      })),
    });
    // The menu closes just before it calls onPress, so a dismissal is reported one tick later.
    const stopWatching = menu$.onChange(() => {
      stopWatching();
      setTimeout(() => resolve(null));
    });
  });
}
