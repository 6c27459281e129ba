import { burnOver, type Rates } from './burn';
import { COLD_WEEK_HDD, isCold } from './degree-days';
import { fixedBaseGalPerDay, typicalRates } from './fuels';
import { addSample, fitBoth, sumSamples, type Sums } from './least-squares';
import { ROUNDING_GAL } from './ledger';
import type { Tank } from './records';
import type { Sample } from './samples';

/** A sample is odd when it is this many times above or below what the others lead one to expect. */
const ODD_RATIO = 2;
/** Two readings of a float gauge can disagree by this share of capacity. */
const GAUGE_ERROR = 0.08;
/** Hot water that a log of winter spans may not have shown yet, in gallons a day. */
const UNSEEN_BASE = 1;
/** The samples that must agree for each one that is called odd. */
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
function judge(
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

  /** The rates to hold a sample against; null if the others are too few or too warm to judge it. */
  const yardstick = (sample: Sample, others: Sums): Rates | null => {
    const showHeating = others.count > 0 && others.gallons > ROUNDING_GAL && isCold(others);
    // A needle that stands still through cold weather is odd in any heated home.
    if (sample.gallons === 0)
      return showHeating ? fitBoth(others, fixedBase) : typicalRates(tank.fuel);
    const hasWitnesses = others.count >= WITNESSES * (anomalies.length + 1);
    return showHeating && hasWitnesses ? fitBoth(others, fixedBase) : null;
  };

  while (anomalies.length < MOST_ODD) {
    const all = sumSamples(kept);
    let worst: { anomaly: Anomaly; excess: number; index: number } | undefined;
    for (let index = 0; index < kept.length; index++) {
      const sample = kept[index]!;
      const rates = yardstick(sample, addSample(all, sample, -1));
      const verdict = rates && judge(sample, rates, tank);
      if (verdict && verdict.excess > (worst?.excess ?? 0)) worst = { ...verdict, index };
    }
    if (!worst) break;
    anomalies.push(worst.anomaly);
    kept.splice(worst.index, 1);
  }
  return { kept, anomalies: anomalies.sort((a, b) => a.to - b.to) };
}
