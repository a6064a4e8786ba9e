import { existsSync } from 'node:fs';
import { join } from 'node:path';

import type { ConfigContext, ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withInfoPlist,
} from 'expo/config-plugins';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

const APPLICATION_ID = 'app.paletta';

// Expo compiles only this file, so these repeat src/theme/tokens.ts instead of importing it.
const COLORS = { dark: '#0B0D10', light: '#F4F2ED', accent: '#FFC933', accentOnLight: '#765400' };

const CALENDAR_USAGE = 'Paletta adds the strikes you choose to your calendar.';

/** Apple's reason code for sharing UserDefaults with the widget through an App Group. */
const APP_GROUP_DEFAULTS_REASON = {
  NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
  NSPrivacyAccessedAPITypeReasons: ['1C8F.1'],
};

/** Permissions that the template and the libraries declare and the app does not use. */
const BLOCKED_ANDROID_PERMISSIONS = [
  // The calendar app's own editor saves the event.
  'android.permission.READ_CALENDAR',
  'android.permission.WRITE_CALENDAR',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.ACCESS_WIFI_STATE',
  // androidx.biometric, through expo-secure-store.
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // Firebase Messaging, Install Referrer and ShortcutBadger, through expo-notifications.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const ANDROID_WIDGET_DEFAULTS = {
  minHeight: '110dp',
  targetCellHeight: 2,
  resizeMode: 'horizontal|vertical',
  // The shortest period that Android allows. Each redraw selects the timeline's current entry.
  updatePeriodMillis: 30 * 60 * 1000,
} as const;

const ANDROID_WIDGETS: WithAndroidWidgetsParams = {
  fonts: [
    './node_modules/@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf',
    './node_modules/@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
  ],
  widgets: [
    {
      ...ANDROID_WIDGET_DEFAULTS,
      name: 'SmallBoard',
      label: 'Today',
      description: 'Is there a strike today?',
      minWidth: '110dp',
      targetCellWidth: 2,
      previewImage: './assets/widget-preview-small.png',
    },
    {
      ...ANDROID_WIDGET_DEFAULTS,
      name: 'MediumBoard',
      label: 'Today and next strike',
      description: 'Today’s answer and the next strike in your area.',
      minWidth: '250dp',
      targetCellWidth: 4,
      previewImage: './assets/widget-preview-medium.png',
    },
  ],
};

const PLUGINS: ExpoConfig['plugins'] = [
  ['expo-router', { root: 'src/app', sitemap: false, asyncRoutes: false }],
  [
    'expo-splash-screen',
    {
      image: './assets/splash.png',
      imageWidth: 180,
      backgroundColor: COLORS.light,
      dark: { image: './assets/splash.png', backgroundColor: COLORS.dark },
    },
  ],
  [
    'expo-notifications',
    {
      icon: './assets/notification-icon.png',
      color: COLORS.accent,
      enableRemoteNotifications: false,
    },
  ],
  [
    'expo-calendar',
    {
      writeOnlyAccess: true,
      writeOnlyCalendarPermission: CALENDAR_USAGE,
      // iOS 16 has no write-only access.
      calendarPermission: CALENDAR_USAGE,
      remindersPermission: false,
    },
  ],
  ['expo-secure-store', { faceIDPermission: false }],
  'expo-background-task',
  ['react-native-android-widget', ANDROID_WIDGETS],
  '@bacons/apple-targets',
];

/** expo-task-manager always adds the `fetch` mode, but expo-background-task uses `processing`. */
function withoutFetchBackgroundMode(config: ExpoConfig): ExpoConfig {
  return withInfoPlist(config, (mod) => {
    const modes = mod.modResults.UIBackgroundModes as string[];
    mod.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return mod;
  });
}

/** Android's date and time dialogs use the theme's `colorAccent`, which is teal by default. */
function withAndroidAccentColor(config: ExpoConfig): ExpoConfig {
  const { Colors, Styles } = AndroidConfig;
  const name = 'colorAccent';
  const assignColor =
    (value: string): Parameters<typeof withAndroidColors>[1] =>
    (mod) => ({ ...mod, modResults: Colors.assignColorValue(mod.modResults, { name, value }) });
  const style = { add: true, parent: Styles.getAppThemeGroup(), name, value: `@color/${name}` };

  config = withAndroidColors(config, assignColor(COLORS.accentOnLight));
  config = withAndroidColorsNight(config, assignColor(COLORS.accent));
  return withAndroidStyles(config, (mod) => ({
    ...mod,
    modResults: Styles.assignStylesValue(mod.modResults, style),
  }));
}

function assertReleaseApiUrl(): void {
  // EAS can evaluate the config in production mode for a development client too.
  const isRelease =
    process.env.NODE_ENV === 'production' && process.env.EAS_BUILD_PROFILE !== 'development';
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (isRelease && !(URL.canParse(apiUrl) && new URL(apiUrl).protocol === 'https:')) {
    throw new Error(
      `EXPO_PUBLIC_API_URL="${apiUrl}" is not an HTTPS URL. A production build needs the API's ` +
        'address, such as https://api.example.org. See docs/phone-builds.md.',
    );
  }
}

export default function createConfig({ projectRoot }: ConfigContext): ExpoConfig {
  // dev/ is a second Expo project root, which reuses this config and supplies its own API address.
  const isProductionProject = existsSync(join(projectRoot, 'src/app'));
  if (isProductionProject) assertReleaseApiUrl();
  const assetDirectory = isProductionProject ? './assets' : '../assets';

  const config: ExpoConfig = {
    name: 'Paletta',
    slug: 'paletta',
    description: 'Italy strike board',
    version: '1.0.0',
    scheme: 'paletta',
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${assetDirectory}/icon.png`,
    ios: {
      bundleIdentifier: APPLICATION_ID,
      appleTeamId: process.env.APPLE_TEAM_ID,
      supportsTablet: false,
      config: { usesNonExemptEncryption: false },
      entitlements: { 'com.apple.security.application-groups': [`group.${APPLICATION_ID}`] },
      privacyManifests: { NSPrivacyAccessedAPITypes: [APP_GROUP_DEFAULTS_REASON] },
    },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/monochrome-icon.png`,
        backgroundColor: COLORS.dark,
      },
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    },
    web: { output: 'single', favicon: `${assetDirectory}/favicon.png` },
    plugins: PLUGINS,
  };
  return withAndroidAccentColor(withoutFetchBackgroundMode(config));
}
