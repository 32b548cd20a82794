import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import type { Direction } from '../model/languages';

const LAST_RELOAD_KEY = 'layoutDirection.reloadedFor';

export function getLayoutDirection(): Direction {
  return I18nManager.isRTL ? 'rtl' : 'ltr';
}

export async function setLayoutDirection(direction: Direction): Promise<void> {
  I18nManager.allowRTL(direction === 'rtl');
  I18nManager.forceRTL(direction === 'rtl');
  if (direction === getLayoutDirection()) return AsyncStorage.removeItem(LAST_RELOAD_KEY);

  // If one reload did not change the direction, another would only loop.
  if ((await AsyncStorage.getItem(LAST_RELOAD_KEY)) === direction) return;
  await AsyncStorage.setItem(LAST_RELOAD_KEY, direction);
  await reloadAppAsync();
}
