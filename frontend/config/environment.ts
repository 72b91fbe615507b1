// Expo inlines EXPO_PUBLIC_ variables when it builds the bundle.

export const googleWebClientId: string | undefined = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID;
export const googleIosClientId: string | undefined = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;

export function getApiUrl(): string {
  const apiUrl: string | undefined = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the bundle was built');
  return apiUrl.replace(/\/$/, '');
}
