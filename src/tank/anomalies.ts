import { burnOver, type Rates } from './burn';
import { COLD_WEEK_HDD, isCold } from './degree-days';
import { fixedBaseGalPerDay } from './fuels';
import { addSample, fitBoth, sumSamples } from './least-squares';
import type { Tank } from './records';
import type { Sample } from './samples';

/** A sample is odd when it is this many times above or below what the others lead one to expect. */
const ODD_RATIO = 2;
/** Two readings of a float gauge can disagree by this share of capacity. */
const GAUGE_ERROR = 0.08;
/** Hot water that a log of winter spans may not have shown yet, in gallons a day. */
const UNSEEN_BASE = 1;
/** The samples that must agree before another is called odd. */
const WITNESSES = 3;
/** More odd samples than this are how the home behaves. */
const MOST_ODD = 3;

/**
 * A stretch that the weather does not explain.
 * - `sudden-drop`: far more went than expected. Ask about a leak or a typo.
 * - `stuck-gauge`: the level did not move through cold weather.
 * - `low-use`: far less went than expected. Ask about a missing delivery or time away.
 */
export type Anomaly = {
  kind: 'sudden-drop' | 'stuck-gauge' | 'low-use';
  /** Instants. An `Omission` with the same two leaves the stretch out and ends the question. */
  from: number;
  to: number;
  usedGal: number;
  expectedGal: number;
};

/** The anomaly that a sample is under `rates`, and by how many gallons; null if it is ordinary. */
export function judge(
  sample: Sample,
  rates: Rates,
  tank: Tank,
): { anomaly: Anomaly; excess: number } | null {
  const { from, to, gallons, days } = sample;
  const expectedGal = burnOver(rates, sample);
  const slack = sample.slackGal + GAUGE_ERROR * tank.capacityGal;
  const over = gallons - slack - ODD_RATIO * expectedGal - UNSEEN_BASE * days;
  const neededHeat = isCold(sample) || sample.hdd >= COLD_WEEK_HDD;
  const under = neededHeat ? expectedGal - ODD_RATIO * gallons - slack : 0;
  if (over <= 0 && under <= 0) return null;
  const kind = over > 0 ? 'sudden-drop' : gallons === 0 ? 'stuck-gauge' : 'low-use';
  return {
    anomaly: { kind, from, to, usedGal: gallons, expectedGal },
    excess: Math.max(over, under),
  };
}

/** Takes out, worst first, each sample that is far from what a fit of all the others expects. */
export function setAsideOdd(
  samples: readonly Sample[],
  tank: Tank,
): { kept: Sample[]; anomalies: Anomaly[] } {
  const kept = [...samples];
  const anomalies: Anomaly[] = [];
  const fixedBase = fixedBaseGalPerDay(tank.fuel);

  while (anomalies.length < MOST_ODD) {
    const all = sumSamples(kept);
    let worst: { anomaly: Anomaly; excess: number; index: number } | undefined;
    for (let index = 0; index < kept.length; index++) {
      const sample = kept[index]!;
      // A needle that has not moved needs only one witness.
      const needed = sample.gallons === 0 ? 1 : WITNESSES * (anomalies.length + 1);
      if (kept.length <= needed) continue;
      const others = addSample(all, sample, -1);
      if (others.gallons <= 0 || !isCold(others)) continue;
      const verdict = judge(sample, fitBoth(others, fixedBase), tank);
      if (verdict && verdict.excess > (worst?.excess ?? 0)) worst = { ...verdict, index };
    }
    if (!worst) break;
    anomalies.push(worst.anomaly);
    kept.splice(worst.index, 1);
  }
  return { kept, anomalies: anomalies.sort((a, b) => a.to - b.to) };
}
