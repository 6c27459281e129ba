import { dayOfDate } from '@contract/days';
import axios from 'axios';

import { contractSuite, realServer } from '../support/contract-suite';
import { FakeBackend } from '../support/fake-backend';

describe('the server on SQLite', () => contractSuite(realServer()));

describe('the in-memory fake', () =>
  contractSuite(async (suppliers, weather) => {
    const fake = new FakeBackend(() => dayOfDate('2025-01-15'));
    suppliers.forEach((supplier) => fake.addSupplier(supplier));
    fake.addWeather('12207', weather);
    const network = axios.defaults.adapter;
    axios.defaults.adapter = fake.adapter;
    return { baseUrl: '', stop: async () => void (axios.defaults.adapter = network) };
  }));
