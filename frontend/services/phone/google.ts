import { GoogleSignin } from '@react-native-google-signin/google-signin';

export function createGoogleIdTokenRequest(webClientId: string, iosClientId?: string): () => Promise<string | null> {
  GoogleSignin.configure({ webClientId, iosClientId });
  return async () => {
    await GoogleSignin.hasPlayServices();
    const response = await GoogleSignin.signIn();
    // Only Zameel's own session is kept, so the next sign-in offers the account chooser again.
    await GoogleSignin.signOut();
    return response.data?.idToken ?? null;
  };
}
