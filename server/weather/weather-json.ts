import { dateOfDay, type Day } from '../../contract/days';
import type { Span } from './series';

/** A day's mean in tenths of a degree, if there is one. */
export type DayReader = (day: Day) => number | undefined;

const recordOn = (day: Day) =>
  `{"date":"${dateOfDay(day)}","meanTempF":   .0,"source":"observed"},`;
const RECORD_BYTES = recordOn(0).length;
const POINT_AT = recordOn(0).indexOf('.');
const SOURCE_AT = recordOn(0).indexOf('observed');
const [ZERO, MINUS] = ['0'.charCodeAt(0), '-'.charCodeAt(0)];

/** Writes -99.9 to 999.9 around the decimal point at `point`. */
function writeTenths(json: Buffer, point: number, tenths: number): void {
  let rest = Math.abs(tenths);
  let at = point;
  json[point + 1] = ZERO + (rest % 10);
  do {
    rest = Math.trunc(rest / 10);
    json[--at] = ZERO + (rest % 10);
  } while (rest >= 10);
  if (tenths < 0) json[--at] = MINUS;
}

/**
 * Writes weather replies. Every record has the same width, since JSON allows spaces before a number,
 * so a reply is a copy of a template with digits filled in. That is many times faster than
 * JSON.stringify, which would take most of the time of a two-year reply.
 */
export class WeatherJson {
  private readonly template: Buffer;

  constructor(private readonly kept: Span) {
    const days = Array.from(
      { length: kept.last - kept.first + 1 },
      (_, index) => kept.first + index,
    );
    this.template = Buffer.from(days.map(recordOn).join(''));
  }

  /** An observation beats a forecast, and a day with neither is left out. */
  write({ first, last }: Span, observedOn: DayReader, forecastOn: DayReader): Buffer {
    const offsetOf = (day: Day) => (day - this.kept.first) * RECORD_BYTES;
    const json = Buffer.allocUnsafe(1 + (last - first + 1) * RECORD_BYTES);
    this.template.copy(json, 1, offsetOf(first), offsetOf(last + 1));

    let end = 1;
    let hasGap = false;
    for (let day = first; day <= last; day++) {
      const observed = observedOn(day);
      const tenths = observed ?? forecastOn(day);
      if (tenths === undefined) {
        hasGap = true;
        continue;
      }
      if (hasGap) this.template.copy(json, end, offsetOf(day), offsetOf(day + 1));
      writeTenths(json, end + POINT_AT, tenths);
      if (observed === undefined) json.write('forecast', end + SOURCE_AT, 'latin1');
      end += RECORD_BYTES;
    }
    if (end === 1) return Buffer.from('[]');
    json.write('[', 0);
    json.write(']', end - 1);
    return hasGap ? Buffer.from(json.subarray(0, end)) : json;
  }
}
