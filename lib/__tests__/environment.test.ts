import { parseEnvironment } from '../environment';

const VARIABLES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
  EXPO_PUBLIC_BASE_URL: 'https://example.org/',
  EXPO_PUBLIC_PUBLISHER_EMAIL: 'hello@example.org',
};

test('a missing variable is named', () => {
  expect(() => parseEnvironment({ ...VARIABLES, EXPO_PUBLIC_FIREBASE_APP_ID: '' })).toThrow(
    'EXPO_PUBLIC_FIREBASE_APP_ID',
  );
});

test('the public address loses its trailing slash', () => {
  expect(parseEnvironment(VARIABLES).publicBaseUrl).toBe('https://example.org');
});
