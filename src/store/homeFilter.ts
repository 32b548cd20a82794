import { createStore } from 'zustand/vanilla';

import { EMPTY_FILTER } from '../model/filters';

/** Shared by Home's chips and the drawer. Read it with `useHomeFilter`. */
export const homeFilterStore = createStore(() => EMPTY_FILTER);
