import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const appId = process.env.APP_ID ?? 'org.cropfieldnotebook.app';

const serverUrl = process.env.SERVER_URL;

if (process.env.EAS_BUILD && serverUrl && !serverUrl.startsWith('https://'))
  throw new Error('SERVER_URL must start with https://, since a release build blocks plain HTTP');

const green = '#1B5E20';

const spanish = {
  name: 'Cuaderno de Campo',
  camera: 'La cámara sirve para añadir fotos a tus anotaciones e incidencias.',
  photos: 'Las fotos que elijas se añaden a tus anotaciones e incidencias.',
  location: 'Tu ubicación sirve para llevar el mapa a donde estás y elegir la parcela que pisas.',
  motion: 'La aplicación no usa tu actividad física.',
};

const english = {
  name: 'Crop Field Notebook',
  camera: 'The camera is used to add photos to your records and incidents.',
  photos: 'The photos that you choose are added to your records and incidents.',
  location:
    'Your location is used to take the map to where you are, and to pick the plot that you are in.',
  motion: 'The app does not use your motion activity.',
};

function systemTexts({ name, camera, photos, location, motion }: typeof spanish) {
  return {
    ios: {
      CFBundleDisplayName: name,
      NSCameraUsageDescription: camera,
      NSPhotoLibraryUsageDescription: photos,
      NSLocationWhenInUseUsageDescription: location,
      NSMotionUsageDescription: motion,
    },
    android: { app_name: name },
  };
}

const config: ExpoConfig = {
  name: spanish.name,
  slug: 'crop-field-notebook',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: green,
  icon: './assets/icon.png',
  locales: { es: systemTexts(spanish), en: systemTexts(english) },
  ios: {
    bundleIdentifier: appId,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleDevelopmentRegion: 'es', CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: appId,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: green,
    },
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  plugins: [
    // An app that is built with Xcode 27 does not start without scenes.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-image-picker',
      {
        cameraPermission: spanish.camera,
        photosPermission: spanish.photos,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['es', 'en'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: spanish.location,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // Never asked for, but the library links Core Motion, for which Apple wants a text.
        motionUsagePermission: spanish.motion,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: green }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 280, backgroundColor: green },
    ],
    './plugins/withDeviceTransfer',
    './plugins/withHttp1',
    './plugins/withLastingActivity',
  ],
  extra: { serverUrl, eas: { projectId: process.env.EAS_PROJECT_ID } },
};

export default config;
