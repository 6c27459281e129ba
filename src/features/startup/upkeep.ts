import { AppState as Lifecycle } from 'react-native';

import { reconcileAlerts } from '@/features/alerts/reconcile-alerts';
import { startShareSender } from '@/features/community/share-sender';
import { startBackgroundRefresh } from '@/platform/background';
import { loadStored } from '@/store/log-actions';
import { refresh } from '@/store/remote';
import { clockMoved } from '@/store/session-slice';
import { createAppStore, watch, type AppState, type AppStore, type Thunk } from '@/store/store';
import { selectWeather } from '@/store/tank-selectors';
import { weatherSource } from '@/store/weather-source';

const CLOCK_STEP_MS = 5 * 60_000;

const zipsOf = ({ log }: AppState) => [...new Set(log.tanks.map(({ zip }) => zip))];

const refreshWeather = (): Thunk<Promise<unknown>> => (dispatch, getState) =>
  Promise.all(zipsOf(getState()).map((zip) => dispatch(refresh(weatherSource, zip))));

/** Every save moves the clock, so with the weather it stands for all that alerts depend on. */
const alertInputs = (state: AppState) => [
  state.session.clock,
  ...state.log.tanks.map((tank) => selectWeather(state, tank)),
];

/** Keeps the clock, weather and alerts current while the app runs. Returns the way to stop. */
export function startUpkeep(store: AppStore): () => void {
  const { dispatch } = store;
  const tick = () => {
    dispatch(clockMoved(Date.now()));
    void dispatch(refreshWeather());
  };
  const timer = setInterval(() => Lifecycle.currentState !== 'background' && tick(), CLOCK_STEP_MS);

  // Permission and time zone change outside the app, so coming back covers both.
  const lifecycle = Lifecycle.addEventListener('change', (status) => {
    // If storage cannot be read, the next save says so.
    if (status === 'active') dispatch(loadStored()).then(tick, tick);
  });

  const stops = [
    watch(
      store,
      (state) => [zipsOf(state).join()],
      () => void dispatch(refreshWeather()),
    ),
    watch(store, alertInputs, () => void dispatch(reconcileAlerts())),
    startShareSender(store),
  ];
  void startBackgroundRefresh();

  return () => {
    clearInterval(timer);
    lifecycle.remove();
    stops.forEach((stop) => stop());
  };
}

/** The background task: new weather moves the alerts without the app being opened. */
export async function refreshWhileClosed(): Promise<void> {
  const { dispatch } = createAppStore();
  await dispatch(loadStored());
  await dispatch(refreshWeather());
  await dispatch(reconcileAlerts());
}
