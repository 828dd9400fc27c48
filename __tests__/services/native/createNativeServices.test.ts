import { createNativeServices } from '../../../src/services/native/createNativeServices';

// These libraries need their native modules on import.
jest.mock('expo-sqlite', () => ({}));
jest.mock('react-native-blob-util', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));

test('removes the trailing slash of the API address', () => {
  const services = createNativeServices('https://api.example.org/');

  expect(services.apiBaseUrl).toBe('https://api.example.org');
});

test('names the setting when the API address is missing', () => {
  expect(() => createNativeServices(undefined)).toThrow('EXPO_PUBLIC_API_URL');
});
