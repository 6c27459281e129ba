import { baseUrlFor } from '@/api/base-url';

const release = { isWeb: false, isRelease: true };

test.each([
  ['https://fuel.example.com/api/', 'https://fuel.example.com/api'],
  [' HTTPS://fuel.example.com ', 'HTTPS://fuel.example.com'],
  ['http://127.0.0.1:8080/api', 'http://127.0.0.1:8080/api'],
  ['http://localhost:8080/api', 'http://localhost:8080/api'],
  ['http://[::1]:8080/api', 'http://[::1]:8080/api'],
  ['http://fuel.example.com/api', null],
  ['HTTP://fuel.example.com/api', null],
  ['http://localhost.example.com/api', null],
  ['http://127.0.0.1.example.com/api', null],
  ['http://localhost@example.com/api', null],
  ['fuel.example.com/api', null],
  ['', null],
  [undefined, null],
  [{}, null],
])('a release build turns %p into %p', (setting, expected) => {
  expect(baseUrlFor(setting, release)).toBe(expected);
});

test('a development build may use plain http', () => {
  const address = 'http://laptop.example:8080/api';
  expect(baseUrlFor(address, { ...release, isRelease: false })).toBe(address);
});

test('the web build calls its own origin unless it is given an address', () => {
  const web = { ...release, isWeb: true };
  expect(baseUrlFor(undefined, web)).toBe('/api');
  expect(baseUrlFor('http://fuel.example.com', web)).toBeNull();
});
