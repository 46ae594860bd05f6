import type { ConfigContext, ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties } from 'expo/config-plugins';

/** Favorites have no limit, and AsyncStorage's default on Android is 6 MB. */
const ANDROID_STORAGE_LIMIT_MB = 100;

function withAndroidStorageLimit(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(ANDROID_STORAGE_LIMIT_MB),
    );
    return gradleConfig;
  });
}

/** Completes app.json, which holds the name, icons and permissions. The version comes from package.json. */
export default function createConfig({ config }: ConfigContext): ExpoConfig {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  // `expo export` and the native release builds set NODE_ENV=production.
  if (process.env.NODE_ENV === 'production' && !/^https:\/\/[^\s/]\S*$/.test(apiUrl)) {
    throw new Error(`A release build needs EXPO_PUBLIC_API_URL, the server's https:// URL; got "${apiUrl}".`);
  }
  return withAndroidStorageLimit({ ...(config as ExpoConfig), extra: { apiUrl } });
}
