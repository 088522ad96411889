import { parseAppConfig } from './appConfig';

test('names every missing setting', () => {
  expect(() => parseAppConfig({ firebaseApiKey: 'key', riderApiUrl: '' })).toThrow(
    'Missing configuration: RIDER_API_URL, FIREBASE_PROJECT_ID.',
  );
});

test('accepts an Auth emulator address', () => {
  const required = {
    riderApiUrl: 'https://api.example.test',
    firebaseApiKey: 'key',
    firebaseProjectId: 'project',
  };

  const config = parseAppConfig({ ...required, authEmulatorUrl: 'http://127.0.0.1:9099' });

  expect(config.authEmulatorUrl).toBe('http://127.0.0.1:9099');
});
