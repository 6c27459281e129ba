import { execFileSync } from 'node:child_process';

const cacheVersionFor = (TANK_TRACKER_API_URL: string) =>
  execFileSync(process.execPath, ['-p', "require('./metro.config.js').cacheVersion"], {
    env: { ...process.env, TANK_TRACKER_API_URL },
    encoding: 'utf8',
  });

test('a build for another server does not reuse the cached address', () => {
  expect(cacheVersionFor('https://fuel.example.com/api')).not.toBe(cacheVersionFor(''));
});
