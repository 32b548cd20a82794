import { createStore, type StoreApi } from 'zustand/vanilla';

/** `localStorage` in the browser, and a map in unit tests. */
export type KeyValueStorage = Pick<Storage, 'getItem' | 'setItem'>;

/** State that outlives the app, as the state of a phone does. */
export function createPersistedStore<State extends object>(
  storage: KeyValueStorage,
  name: string,
  initialState: State,
): StoreApi<State> {
  const key = `simulator.${name}`;
  const store = createStore<State>(() => ({
    ...initialState,
    ...JSON.parse(storage.getItem(key) ?? '{}'),
  }));
  store.subscribe((state) => storage.setItem(key, JSON.stringify(state)));
  return store;
}
