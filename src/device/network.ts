import NetInfo from '@react-native-community/netinfo';

import type { Unsubscribe } from '../ports/system';

// By default the library polls a Google address on iOS. Without that, only `isConnected` is valid.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function onConnectionChange(listener: (isOnline: boolean) => void): Unsubscribe {
  return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
}
