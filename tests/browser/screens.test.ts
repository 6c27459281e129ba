import { source as axeSource } from 'axe-core';
import type { Page } from 'playwright-core';

import { openPhone, withBrowser } from '../support/browser';
import { household } from '../support/household';
import { instant } from '../support/records';
import { enlargeText, layoutFaults, screenPaths } from '../support/screens';

const now = instant('2027-01-15');
const rig = withBrowser({ sample: true, clock: () => now });

const LONG_NAME =
  'The old horizontal tank behind the north cellar stairs Llanfairpwllgwyngyllgogerychwyrndrobwll';
const full = household({ now, entries: 30, years: 1 });
const long = household({ now, entries: 30, years: 1, name: LONG_NAME });
const sharing = { sharingEnabled: true, deviceShareId: '00000000-0000-4000-a000-000000000001' };

async function seriousViolations(page: Page): Promise<string[]> {
  await page.evaluate(axeSource);
  return page.evaluate(`axe.run({ resultTypes: ['violations'] }).then(({ violations }) =>
    violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => id + ': ' + nodes[0].html.slice(0, 160)))`);
}

test.each([
  ['a full log, light', { ...full, settings: sharing }, 'light', 390, 844, 1],
  ['an empty log, dark', {}, 'dark', 390, 844, 1],
  ['long names and large text on a small phone, dark', long, 'dark', 320, 568, 1.4],
  ['no tank, light', undefined, 'light', 320, 568, 1.4],
] as const)(
  'with %s, every screen fits, passes axe and keeps the console clean',
  async (_name, seed, colorScheme, width, height, textScale) => {
    const { url, apiUrl } = rig.server;
    const [supplier] = await (await fetch(`${apiUrl}/suppliers?zip=12203`)).json();
    const viewport = { width, height };
    const phone = await openPhone(rig.browser, url, {
      now,
      seed,
      colorScheme,
      viewport,
      reducedMotion: 'reduce',
    });

    const faults: string[] = [];
    for (const [screen, path] of Object.entries(
      seed ? screenPaths(seed, supplier.id) : { onboarding: '/' },
    )) {
      await phone.page.goto(url + path, { waitUntil: 'networkidle' });
      await phone.page.getByRole('heading', { level: 1 }).waitFor();
      if (seed && 'readings' in seed) {
        expect(await phone.page.getByText('There is nothing here').count()).toBe(0);
      }
      await enlargeText(phone.page, textScale);
      const found = [
        ...(await seriousViolations(phone.page)),
        ...(await layoutFaults(phone.page)),
        ...phone.complaints.splice(0),
      ];
      faults.push(...found.map((fault) => `${screen}: ${fault}`));
    }
    expect(faults).toEqual([]);
  },
  240_000,
);
