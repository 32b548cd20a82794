import { browserDocuments } from './browserDocuments';
import { browserDriver } from './browserDriver';
import { browserFiles, browserOutput } from './browserOutput';
import { createBrowserScanner, SimulatedCamera } from './browserScanner';
import { createBrowserSystem } from './browserSystem';
import { BrowserTimePicker } from './BrowserTimePicker';
import type { PhonePlatform } from '../../src/device/calendar/eventCodec';
import type { Device } from '../../src/ports/device';
import { createSimulatedDevice, type Simulator } from '../simulator/simulator';

/** The simulated phone, with the browser's own features wherever it has them. */
export function createBrowserDevice(platform: PhonePlatform): {
  device: Device;
  simulator: Simulator;
} {
  const { device, simulator } = createSimulatedDevice({
    driver: browserDriver,
    storage: localStorage,
    loadCloud: async () => (await import('./browserCloud')).createBrowserCloud(),
    platform,
  });

  document.addEventListener('visibilitychange', () =>
    simulator.system.setActivity(document.hidden ? 'background' : 'active'),
  );

  for (const eventName of ['online', 'offline']) {
    addEventListener(eventName, () =>
      simulator.system.store.setState({ isOnline: navigator.onLine }),
    );
  }
  setInterval(() => simulator.notifications.deliverDueNotifications(Date.now()), 1_000);

  return {
    simulator,
    device: {
      ...device,
      documents: browserDocuments,
      views: { TimePicker: BrowserTimePicker, QrCamera: SimulatedCamera },
      files: browserFiles,
      output: browserOutput,
      scanner: createBrowserScanner(simulator.permissions),
      system: createBrowserSystem(simulator.system),
    },
  };
}
