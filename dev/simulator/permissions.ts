import type { StoreApi } from 'zustand/vanilla';

import { createPersistedStore, type KeyValueStorage } from './persistedStore';

export const PERMISSION_STATUSES = ['undetermined', 'granted', 'denied'] as const;

type PermissionName =
  'calendar' | 'notifications' | 'exactAlarms' | 'camera' | 'microphone' | 'overlay';
type PermissionStatus = (typeof PERMISSION_STATUSES)[number];

/** The simulated user allows whatever is asked for, unless it is already denied. */
export class SimulatedPermissions {
  readonly store: StoreApi<Record<PermissionName, PermissionStatus>>;

  constructor(storage: KeyValueStorage) {
    this.store = createPersistedStore<Record<PermissionName, PermissionStatus>>(
      storage,
      'permissions',
      {
        calendar: 'undetermined',
        notifications: 'undetermined',
        exactAlarms: 'granted',
        camera: 'undetermined',
        microphone: 'undetermined',
        overlay: 'undetermined',
      },
    );
  }

  isGranted(name: PermissionName): boolean {
    return this.store.getState()[name] === 'granted';
  }

  requestPermission(name: PermissionName): boolean {
    if (this.store.getState()[name] === 'undetermined') this.store.setState({ [name]: 'granted' });
    return this.isGranted(name);
  }
}
