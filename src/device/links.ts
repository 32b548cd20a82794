import * as Linking from 'expo-linking';
import * as QuickActions from 'expo-quick-actions';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Platform } from 'react-native';

import type { LinkPort } from '../ports/links';

const SHARE_URL_PREFIX = 'tickfold://expo-sharing';

// The library never clears its own value, and Android can recreate the activity in this process.
let launchShortcut = QuickActions.initial;

function takeSharedText(): string {
  const text = getSharedPayloads()
    .map((payload) => payload.value)
    .join('\n');
  clearSharedPayloads();
  return text;
}

export const links: LinkPort = {
  onIntent(listener) {
    function deliverUrl(url: string | null): void {
      if (url === null) return;
      const isShare = Platform.OS === 'android' && url.startsWith(SHARE_URL_PREFIX);
      listener(isShare ? { type: 'sharedText', text: takeSharedText() } : { type: 'link', url });
    }

    void Linking.getInitialURL().then(deliverUrl);
    deliverUrl(launchShortcut?.id ?? null);
    launchShortcut = undefined;

    const subscriptions = [
      Linking.addEventListener('url', ({ url }) => deliverUrl(url)),
      QuickActions.addListener(({ id }) => deliverUrl(id)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },

  setShortcuts: (shortcuts) =>
    QuickActions.setItems(shortcuts.map(({ url, title, icon }) => ({ id: url, title, icon }))),

  async openWebAddress(url) {
    await Linking.openURL(url);
  },

  openAppSettings: () => Linking.openSettings(),
};
