import { useCallback } from 'react';

import { useRequiredContext } from './useRequiredContext';
import { closeOverlay, OverlayContext } from '../store/overlays';

/** Controls the sheet or dialog that the calling component is in. */
export function useOverlay(): { isClosing: boolean; close: () => void } {
  const { id, isClosing } = useRequiredContext(OverlayContext);
  return { isClosing, close: useCallback(() => closeOverlay(id), [id]) };
}
