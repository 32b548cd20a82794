import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from './useServices';
import type { Account } from '../ports/cloud';
import { runAction } from '../store/toasts';

/** Loads Firebase if need be. Returns undefined until then, and null when signed out. */
export function useAccount(): Account | null | undefined {
  const { connection } = useServices();
  useEffect(() => runAction(() => connection.getCloud()), [connection]);
  return useStore(connection.store, (state) => state.account);
}
