import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { type PanelProps, TextCommand, Toggle } from './controls';
import { showCodeToCamera } from '../browserScanner';

const WORD_INTERVAL_MS = 200;

export function CaptureSection({ simulator: { speech } }: PanelProps): ReactNode {
  const { hasOnDeviceModel } = useStore(speech.store);

  function speakText(text: string): void {
    const words = text.split(' ');
    words.forEach((_word, index) => {
      setTimeout(
        () => speech.sendResult(words.slice(0, index + 1).join(' '), index === words.length - 1),
        index * WORD_INTERVAL_MS,
      );
    });
  }

  return (
    <section>
      <h2>Microphone and camera</h2>
      <Toggle
        label="On-device speech recognition"
        value={hasOnDeviceModel}
        onChange={(value) => speech.store.setState({ hasOnDeviceModel: value })}
      />
      <TextCommand label="Speak" initialText="Remember to water the ferns" onSend={speakText} />
      <button onClick={() => speech.sendError('interrupted')}>Interrupt with a call</button>
      <TextCommand
        label="Show QR code"
        initialText="https://example.com/menu"
        onSend={showCodeToCamera}
      />
    </section>
  );
}
