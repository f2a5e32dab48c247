import Config from 'react-native-config';

/** Returns API_URL from .env, without a trailing slash. */
export function getApiUrl(): string {
  const apiUrl = Config.API_URL ?? '';
  if (!/^https?:\/\/[^\s/]+\S*$/.test(apiUrl)) {
    throw new Error(
      `API_URL must be an http(s) address, received "${apiUrl}". Copy .env.example to .env and rebuild the app.`,
    );
  }
  if (!__DEV__ && !apiUrl.startsWith('https://')) {
    throw new Error(
      `API_URL must use https in a release build, received "${apiUrl}".`,
    );
  }
  return apiUrl.replace(/\/+$/, '');
}
