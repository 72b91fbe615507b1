const { version } = require('./package.json');

const background = '#181727';
const resolveAsset = (fileName) => `${__dirname}/assets/${fileName}`;
const cameraPermission = "Zameel uses the camera to scan a book's barcode.";
const googleIosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Zameel',
  slug: 'zameel',
  scheme: 'zameel',
  version,
  icon: resolveAsset('icon.png'),
  backgroundColor: background,
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android'],
  locales: {
    ar: {
      ios: {
        CFBundleDisplayName: 'زميل',
        NSCameraUsageDescription: 'يستخدم زميل الكاميرا لمسح الرمز الشريطي للكتاب.',
        NSPhotoLibraryUsageDescription: 'يستخدم زميل الصور التي تختارها لمنشوراتك وإعلانات كتبك.',
      },
      android: { app_name: 'زميل' },
    },
  },
  ios: {
    bundleIdentifier: 'app.zameel',
    supportsTablet: true,
    infoPlist: { CFBundleLocalizations: ['en', 'ar'] },
  },
  android: {
    package: 'app.zameel',
    adaptiveIcon: {
      foregroundImage: resolveAsset('adaptive-icon.png'),
      monochromeImage: resolveAsset('monochrome-icon.png'),
      backgroundColor: '#5D3EDA',
    },
  },
  plugins: [
    ['expo-splash-screen', { image: resolveAsset('splash-icon.png'), imageWidth: 180, backgroundColor: background }],
    ['expo-notifications', { icon: resolveAsset('notification-icon.png'), color: '#5D3EDA' }],
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Zameel uses the photos that you choose for your posts and book listings.',
        cameraPermission,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-background-task',
    ...(googleIosClientId
      ? [
          [
            '@react-native-google-signin/google-signin',
            { iosUrlScheme: googleIosClientId.split('.').reverse().join('.') },
          ],
        ]
      : []),
  ],
};
