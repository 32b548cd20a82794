import { setStringAsync } from 'expo-clipboard';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { hide as hideSplash } from 'expo-splash-screen';
import { Appearance, AppState, BackHandler, Share } from 'react-native';

import { getLayoutDirection, setLayoutDirection } from './layoutDirection';
import { onConnectionChange } from './network';
import { getRegionalSettings } from './regionalSettings';
import { setScreenPrivacy } from './screenPrivacy';
import type { SystemPort } from '../ports/system';

export const system: SystemPort = {
  getRegionalSettings,
  hideSplash,
  setScreenPrivacy,
  onConnectionChange,
  getLayoutDirection,
  setLayoutDirection,
  exitApp: () => BackHandler.exitApp(),
  applyTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  dragActivationDistance: 12,

  onActivityChange(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      listener(state === 'active' || state === 'background' ? state : 'inactive');
    });
    return () => subscription.remove();
  },

  onBackPress(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },

  async copyText(text) {
    await setStringAsync(text);
  },

  async shareText(message) {
    await Share.share({ message });
  },

  playHaptic: () => void impactAsync(ImpactFeedbackStyle.Light),
};
