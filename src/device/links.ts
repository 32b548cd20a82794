import * as Linking from 'expo-linking';
import * as QuickActions from 'expo-quick-actions';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Platform } from 'react-native';

import { loadAndroidModule } from './androidModule';
import type { LinkPort } from '../ports/links';

// The library never clears its own value.
let launchShortcut = QuickActions.initial;

/** Only Android receives shared text. On iOS these calls throw. */
function takeSharedText(): string {
  if (Platform.OS !== 'android') return '';

  const text = getSharedPayloads()
    .map((payload) => payload.value)
    .join('\n');
  clearSharedPayloads();
  return text;
}

export const links: LinkPort = {
  onIntent(listener) {
    function deliverIntent(url: string | null): void {
      Linking.clearInitialURL();
      const text = takeSharedText();
      if (text !== '') listener({ type: 'sharedText', text });
      else if (url !== null) listener({ type: 'link', url });
    }

    // Unlike getInitialURL, this also has a link that arrived while JavaScript was still loading.
    deliverIntent(launchShortcut?.id ?? Linking.getLinkingURL());
    launchShortcut = undefined;

    const subscriptions = [
      Linking.addEventListener('url', ({ url }) => deliverIntent(url)),
      QuickActions.addListener(({ id }) => deliverIntent(id)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },

  setShortcuts(shortcuts) {
    // On Android the library loses a shortcut that is chosen while only the widget is running.
    if (Platform.OS === 'android') return loadAndroidModule().setShortcuts(shortcuts);
    return QuickActions.setItems(
      shortcuts.map(({ url, title, icon }) => ({ id: url, title, icon })),
    );
  },

  async openWebAddress(url) {
    await Linking.openURL(url);
  },

  openAppSettings: () => Linking.openSettings(),
};
