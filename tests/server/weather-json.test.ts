import { dateOfDay } from '@contract/days';
import fc from 'fast-check';

import { WeatherJson } from '../../server/weather/weather-json';

test('the template gives the same records as plain JSON would', () => {
  const writer = new WeatherJson({ first: 20_000, last: 20_040 });
  const tenths = fc.option(
    fc.oneof(fc.integer({ min: -900, max: 1300 }), fc.integer({ min: -11, max: 11 })),
    {
      nil: undefined,
      freq: 3,
    },
  );
  const property = fc.property(
    fc.array(fc.tuple(tenths, tenths), { minLength: 1, maxLength: 30 }),
    (days) => {
      const first = 20_005;
      const json = writer.write(
        { first, last: first + days.length - 1 },
        (day) => days[day - first][0],
        (day) => days[day - first][1],
      );
      const expected = days
        .map(([observed, forecast], index) => ({
          date: dateOfDay(first + index),
          meanTempF: (observed ?? forecast) / 10,
          source: observed === undefined ? 'forecast' : 'observed',
        }))
        .filter(({ meanTempF }) => !Number.isNaN(meanTempF));
      expect(JSON.parse(String(json))).toEqual(expected);
    },
  );
  fc.assert(property, { seed: 5, numRuns: 500 });
});
