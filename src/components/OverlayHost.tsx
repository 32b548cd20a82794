import { type ReactNode, useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { InertView } from './InertView';
import { ToastHost } from './ToastHost';
import { useBackPress } from '../hooks/useBackPress';
import { closeOverlay, OverlayContext, overlayStore } from '../store/overlays';
import { layout } from '../theme/layout';

/**
 * Draws sheets, dialogs and the toast over its children. None is a native modal, because a native
 * modal would stay on top of the lock screen and of the app switcher's blur.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const overlays = useStore(overlayStore, (state) => state.overlays);
  const topId = overlays.filter((overlay) => !overlay.isClosing).at(-1)?.id;

  const closeTopOverlay = useCallback(() => {
    if (topId !== undefined) closeOverlay(topId);
  }, [topId]);
  useBackPress(topId !== undefined, closeTopOverlay);

  return (
    <>
      <InertView inert={topId !== undefined} style={layout.fill}>
        {children}
      </InertView>
      {overlays.map((overlay) => (
        <InertView key={overlay.id} inert={overlay.id !== topId} style={StyleSheet.absoluteFill}>
          <OverlayContext value={overlay}>{overlay.element}</OverlayContext>
        </InertView>
      ))}
      <ToastHost isAtTop={topId !== undefined} />
    </>
  );
}
