import {NativeModules} from 'react-native';

import {resolveApiUrl} from './apiUrl';

test('a configured address loses its trailing slash', () => {
  expect(resolveApiUrl('https://api.example.com/')).toBe(
    'https://api.example.com',
  );
});

test.each([
  ['http://10.0.2.2:8081/index.bundle?dev=true', 'http://10.0.2.2:8000'],
  ['http://192.168.0.7:8081/index.bundle', 'http://192.168.0.7:8000'],
  ['file:///Jualan.app/main.jsbundle', 'http://localhost:8000'],
])('a debug bundle loaded from %s uses %s', (scriptURL, expectedUrl) => {
  jest
    .spyOn(NativeModules.SourceCode, 'getConstants')
    .mockReturnValue({scriptURL});

  expect(resolveApiUrl(undefined)).toBe(expectedUrl);
});
