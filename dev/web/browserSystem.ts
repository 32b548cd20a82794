import { setStringAsync } from 'expo-clipboard';

import { getRegionalSettings } from '../../src/device/regionalSettings';
import type { SystemPort } from '../../src/ports/system';
import type { SimulatedSystem } from '../simulator/system';

export function createBrowserSystem({ port, store }: SimulatedSystem): SystemPort {
  const backListeners = new Set<() => void>();

  // Escape is Android's Back. Text inputs stop key events from bubbling, hence the capture phase.
  document.addEventListener(
    'keydown',
    (event) => {
      if (event.key === 'Escape') [...backListeners].at(-1)?.();
    },
    { capture: true },
  );

  return {
    ...port,
    getRegionalSettings() {
      const { languageTag } = store.getState();
      return { ...getRegionalSettings(), ...(languageTag && { languageTags: [languageTag] }) };
    },
    // The browser starts scrolling after 15 px, and the drag must begin before that.
    dragActivationDistance: 1,
    copyText: async (text) => void (await setStringAsync(text)),
    onBackPress(listener) {
      backListeners.add(listener);
      return () => void backListeners.delete(listener);
    },
  };
}
