import { readFileSync } from 'node:fs';

const INFO_PLIST = readFileSync('ios/FairPlanner/Info.plist', 'utf8');

function getPlistString(key: string) {
  return new RegExp(`<key>${key}</key>\\s*<string>(.+)</string>`).exec(
    INFO_PLIST,
  )?.[1];
}

test('the scene manifest names a class that Expo exports', () => {
  const sceneDelegateSource = readFileSync(
    'node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift',
    'utf8',
  );

  expect(sceneDelegateSource).toContain(
    `@objc(${getPlistString('UISceneDelegateClassName')})`,
  );
});

test('AppDelegate gives the scene delegate its React Native factory', () => {
  expect(readFileSync('ios/FairPlanner/AppDelegate.swift', 'utf8')).toMatch(
    /class AppDelegate:.*ExpoReactNativeFactoryProvider/,
  );
});

test('iOS has the text without which asking for the camera ends the app', () => {
  expect(getPlistString('NSCameraUsageDescription')).toContain('camera');
});

test('Android declares the camera permission', () => {
  expect(
    readFileSync('android/app/src/main/AndroidManifest.xml', 'utf8'),
  ).toContain('<uses-permission android:name="android.permission.CAMERA"/>');
});
