import { benchmarksQuerySchema } from '@contract/benchmarks';
import { dateOfDay, dayOfDate, mondayOf } from '@contract/days';
import { FUELS, type Fuel } from '@contract/fuel';
import { SHARE_ID_HEADER, shareIdSchema, shareSchema, type Share } from '@contract/shares';
import { suppliersQuerySchema } from '@contract/suppliers';
import { weatherQuerySchema, type WeatherRecord } from '@contract/weather';
import { AxiosError, CanceledError, type AxiosAdapter } from 'axios';
import { ZodError } from 'zod';

import { currentMoment, localDay } from '@/lib/local-time';

import { FakeData, type Dollars, type ListedSupplier, type PriceSeed } from './fake-data';

type Call = 'suppliers' | 'weather' | 'benchmarks' | 'shares';
type Behaviour =
  | 'normal'
  | 'offline'
  | 'timeout'
  | 'html'
  | 'wrong-shape'
  | 'empty'
  | { status: number; retryAfterSeconds?: number }
  | { delayMs: number };
type RecordedRequest = {
  method: string;
  path: string;
  params: Record<string, string>;
  /** Names are in lower case. */
  headers: Record<string, string>;
  body: unknown;
};
/** `oil`, `propane` and `kerosene` are today's prices. */
export type SupplierSeed = Partial<ListedSupplier & Record<Fuel, Dollars>> & {
  name: string;
  prices?: PriceSeed[];
};

const CALLS: Call[] = ['suppliers', 'weather', 'benchmarks', 'shares'];
const CANNED = {
  html: '<!doctype html><title>Sign in to Wi-Fi</title>',
  'wrong-shape': '{"items":[{"id":7}]}',
};

const asText = (values = {}, rename = (name: string) => name) =>
  Object.fromEntries(
    Object.entries(values)
      .filter(([, value]) => value !== undefined && value !== null)
      .map(([name, value]) => [rename(name), String(value)]),
  );

/**
 * The four calls in memory. Set `axios.defaults.adapter = fake.adapter`, and the real client runs
 * against it. "Today" is the phone's, so it follows fake timers.
 */
export class FakeBackend {
  readonly requests: RecordedRequest[] = [];
  private data = new FakeData(() => this.today());
  private behaviours = new Map<Call, Behaviour>();
  private holds = new Map<Call, Promise<void>>();

  constructor(private today = () => localDay(currentMoment().now, currentMoment().zone)) {}

  /** `addSupplier({ name: 'Acme Oil', oil: '3.499' })` serves 12207 and gets the id `acme-oil`. */
  addSupplier({ oil, propane, kerosene, prices = [], ...given }: SupplierSeed) {
    const todays = Object.entries({ oil, propane, kerosene })
      .filter(([, dollars]) => dollars)
      .map(([fuel, dollars]) => ({ fuel, dollars }) as PriceSeed);
    const all = [...prices, ...todays];
    const priced = FUELS.filter((fuel) => all.some((price) => (price.fuel ?? 'oil') === fuel));
    const supplier: ListedSupplier = {
      id: given.name.toLowerCase().replace(/\W+/g, '-').slice(0, 64),
      fuels: priced.length ? priced : ['oil'],
      cod: true,
      states: ['NY'],
      zips: given.zipPrefixes ? [] : ['12207'],
      zipPrefixes: [],
      phone: '+15185550100',
      web: 'https://example.com/',
      offersService: false,
      minGallons: null,
      verified: !given.sample,
      sample: false,
      ...given,
    };
    this.data.suppliers.set(supplier.id, supplier);
    all.forEach((price) => this.addPrice(supplier.id, price));
    return supplier;
  }

  /** Replaces the supplier's price for that fuel and date (oil and today unless given). */
  addPrice(supplierId: string, seed: PriceSeed) {
    const verified = this.data.suppliers.get(supplierId)?.verified ?? false;
    const price = { supplierId, fuel: 'oil', date: dateOfDay(this.today()), verified, ...seed };
    this.data.prices.set([supplierId, price.fuel, price.date].join(), price);
  }

  removeSupplier(id: string) {
    this.data.suppliers.delete(id);
  }

  /** Records, or one temperature (or one for each date) for two years back and the week ahead. */
  addWeather(zip: string, weather: WeatherRecord[] | number | ((date: string) => number)) {
    const records = Array.isArray(weather)
      ? weather
      : Array.from({ length: 737 }, (_, index) => {
          const date = dateOfDay(this.today() - 730 + index);
          const meanTempF = typeof weather === 'number' ? weather : weather(date);
          return { date, meanTempF, source: index < 730 ? 'observed' : 'forecast' };
        });
    records.forEach((record) => this.data.weather.set(`${zip} ${record.date}`, { zip, ...record }));
  }

  /** Each price, in cents, comes from a new device. Defaults: area 122, oil, this week. */
  addShares(prices: number[], share: Partial<Share> = {}) {
    const week = dateOfDay(mondayOf(this.today()));
    for (const price of prices) {
      const whole = { zip3: '122', fuel: 'oil', week, supplierId: null, ...share, price };
      this.data.takeShare(whole, `neighbour-${this.data.shares.size}`);
    }
  }

  /** The shares that it holds, each with its `shareId`. */
  get shares() {
    return [...this.data.shares.values()];
  }

  requestsTo(call: Call) {
    return this.requests.filter((request) => request.path === `/${call}`);
  }

  /** Sets how one call, or all four, answers from now on. */
  behave(behaviour: Behaviour, call?: Call) {
    (call ? [call] : CALLS).forEach((each) => this.behaviours.set(each, behaviour));
  }

  /** Keeps one call, or all four, waiting until the returned function is called. */
  hold(call?: Call) {
    let release = () => {};
    const gate = new Promise<void>((resolve) => (release = resolve));
    (call ? [call] : CALLS).forEach((each) => this.holds.set(each, gate));
    return release;
  }

  readonly adapter: AxiosAdapter = async (config) => {
    const call = config.url?.slice(1) as Call;
    const request = {
      method: String(config.method).toUpperCase(),
      path: `/${call}`,
      params: asText(config.params),
      headers: asText(config.headers.toJSON(), (name) => name.toLowerCase()),
      body: config.data && JSON.parse(config.data),
    };
    this.requests.push(request);

    const unlessAborted = (waiting) =>
      new Promise((resolve, reject) => {
        config.signal?.addEventListener?.('abort', () => reject(new CanceledError()));
        waiting.then(resolve);
      });
    if (this.holds.has(call)) await unlessAborted(this.holds.get(call));

    const behaviour = this.behaviours.get(call) ?? 'normal';
    const { delayMs = 0, status, retryAfterSeconds } = Object(behaviour);
    const limit = config.timeout || Infinity;
    if (delayMs) await unlessAborted(new Promise((go) => setTimeout(go, Math.min(delayMs, limit))));
    if (behaviour === 'offline') throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    if (behaviour === 'timeout' || delayMs >= limit) {
      throw new AxiosError('Timed out', 'ECONNABORTED', config);
    }

    const respond = (code: number, data = '') => {
      const headers = asText({ 'retry-after': retryAfterSeconds });
      return { status: code, statusText: '', headers, data, config };
    };
    if (status) return respond(status);
    if (behaviour === 'html' || behaviour === 'wrong-shape') return respond(200, CANNED[behaviour]);
    if (behaviour === 'empty' && call !== 'shares') return respond(200, '[]');
    try {
      return respond(...this.answer(call, request));
    } catch (error) {
      if (error instanceof ZodError) return respond(400);
      throw error;
    }
  };

  private answer(call: Call, { params, headers, body }: RecordedRequest): [number, string?] {
    if (call === 'shares') {
      const share = shareSchema.parse(body);
      const shareId = shareIdSchema.parse(headers[SHARE_ID_HEADER.toLowerCase()]);
      if (dayOfDate(share.week) > this.today() + 1) return [400];
      this.data.takeShare(share, shareId);
      return [204];
    }
    const read = {
      suppliers: () => this.data.answerSuppliers(suppliersQuerySchema.parse(params)),
      weather: () => this.data.answerWeather(weatherQuerySchema.parse(params)),
      benchmarks: () => this.data.answerBenchmarks(benchmarksQuerySchema.parse(params)),
    }[call];
    return read ? [200, JSON.stringify(read())] : [404];
  }
}
