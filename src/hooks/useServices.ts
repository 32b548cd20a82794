import { useStore } from 'zustand';

import { useRequiredContext } from './useRequiredContext';
import type { Settings } from '../model/settings';
import type { Services } from '../services/services';
import { ServicesContext } from '../store/contexts';

export function useServices(): Services {
  return useRequiredContext(ServicesContext);
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useServices().settings, (settings) => settings[key]);
}
