import Constants from 'expo-constants';

const DEFAULT_API_PORT = 8000;

/**
 * Returns `extra.apiUrl` of the app config. Without it, the server is expected on the host that
 * served the bundle, at the port `EXPO_PUBLIC_API_PORT`.
 */
export function getApiUrl(): string {
  const { extra, hostUri } = Constants.expoConfig ?? {};
  if (typeof extra?.apiUrl === 'string') return extra.apiUrl;
  if (!hostUri) throw new Error('extra.apiUrl is missing from the app config; set DORMER_API_URL');
  const { hostname } = new URL(`http://${hostUri}`);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT}`;
}
