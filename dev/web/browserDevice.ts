import { browserDriver } from './browserDriver';
import { createBrowserSystem } from './browserSystem';
import type { Device } from '../../src/ports/device';
import { createSimulatedDevice, type Simulator } from '../simulator/simulator';

/** The simulated phone, with the browser's own features wherever it has them. */
export function createBrowserDevice(): { device: Device; simulator: Simulator } {
  const { device, simulator } = createSimulatedDevice({
    driver: browserDriver,
    storage: localStorage,
  });

  document.addEventListener('visibilitychange', () =>
    simulator.system.setActivity(document.hidden ? 'background' : 'active'),
  );

  return { simulator, device: { ...device, system: createBrowserSystem(device.system) } };
}
