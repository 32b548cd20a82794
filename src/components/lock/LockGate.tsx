import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { UnlockForm } from './UnlockForm';
import { useBackPress } from '../../hooks/useBackPress';
import { useLockState } from '../../hooks/useLockState';
import { useServices } from '../../hooks/useServices';
import { runAction } from '../../store/toasts';
import { layout } from '../../theme/layout';
import { InertView } from '../InertView';
import { Screen } from '../Screen';

/** Mounts its children after the first unlock. Later locks hide them and keep their state. */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { autoLock, device } = useServices();
  const { isUnlocked, isAppLocked } = useLockState();
  const isAway = useStore(autoLock.store, (state) => state.isAway);
  const [hasOpened, setOpened] = useState(false);
  if (!isAppLocked && !hasOpened) setOpened(true);

  const isProtected = isUnlocked || isAppLocked;
  useEffect(
    () => runAction(() => device.system.setScreenPrivacy(isProtected)),
    [device, isProtected],
  );

  // Neither the keyboard nor Back may act on the hidden screens.
  useEffect(() => {
    if (isProtected && isAway) Keyboard.dismiss();
  }, [isProtected, isAway]);
  useBackPress(isAppLocked, device.system.exitApp);

  return (
    <>
      <InertView
        inert={isAppLocked}
        style={[layout.fill, { opacity: isAppLocked || (isProtected && isAway) ? 0 : 1 }]}
      >
        {hasOpened && children}
      </InertView>
      {isAppLocked && (
        <View style={StyleSheet.absoluteFill}>
          <Screen>{!isAway && <UnlockForm title={t('lock.appLocked')} />}</Screen>
        </View>
      )}
    </>
  );
}
