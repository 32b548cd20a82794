import { createContext, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { MOTION_DURATION_MS } from '../theme/tokens';

/** An open sheet or dialog. */
export interface Overlay {
  id: number;
  element: ReactNode;
  isClosing: boolean;
  onClose?: () => void;
}

export const overlayStore = createStore<{ overlays: Overlay[] }>(() => ({ overlays: [] }));
export const OverlayContext = createContext<Overlay | null>(null);

let nextOverlayId = 0;

function updateOverlays(update: (overlays: Overlay[]) => Overlay[]): void {
  overlayStore.setState(({ overlays }) => ({ overlays: update(overlays) }));
}

export function openOverlay(element: ReactNode, onClose?: () => void): void {
  Keyboard.dismiss();
  updateOverlays((overlays) => [
    ...overlays,
    { id: nextOverlayId++, element, isClosing: false, onClose },
  ]);
}

/** Starts the exit animation, and removes the overlay after it. */
export function closeOverlay(id: number): void {
  const overlay = overlayStore.getState().overlays.find((other) => other.id === id);
  if (!overlay || overlay.isClosing) return;

  updateOverlays((overlays) =>
    overlays.map((other) => (other.id === id ? { ...other, isClosing: true } : other)),
  );
  setTimeout(
    () => updateOverlays((overlays) => overlays.filter((other) => other.id !== id)),
    MOTION_DURATION_MS,
  );
  overlay.onClose?.();
}

export function closeAllOverlays(): void {
  overlayStore.getState().overlays.forEach(({ id }) => closeOverlay(id));
}

/** Opens an overlay that asks a question. Resolves to undefined if it closes with no answer. */
export function promptOverlay<Answer>(
  renderPrompt: (onAnswer: (answer: Answer) => void) => ReactNode,
): Promise<Answer | undefined> {
  return new Promise((resolve) => {
    const id = nextOverlayId;
    const element = renderPrompt((answer) => {
      resolve(answer);
      closeOverlay(id);
    });
    openOverlay(element, () => resolve(undefined));
  });
}
