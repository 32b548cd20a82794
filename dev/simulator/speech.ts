import { createStore } from 'zustand/vanilla';

import type { SimulatedPermissions } from './permissions';
import type { ListenOptions, Recognizer, SpeechPort } from '../../src/ports/capture';

/** A recogniser that hears whatever the device panel or a test gives it. */
export class SimulatedSpeech implements SpeechPort {
  readonly store = createStore(() => ({ hasOnDeviceModel: true }));
  private listener: ListenOptions | null = null;

  constructor(private readonly permissions: SimulatedPermissions) {}

  sendResult(text: string, isFinal: boolean): void {
    this.listener?.onResult(text, isFinal);
  }

  sendError(errorCode: string): void {
    this.listener?.onEnd(errorCode);
    this.listener = null;
  }

  async chooseRecognizer(languageTag: string): Promise<Recognizer> {
    return { languageTag, isOnDevice: this.store.getState().hasOnDeviceModel };
  }

  async requestPermission(): Promise<boolean> {
    return this.permissions.requestPermission('microphone');
  }

  startListening(options: ListenOptions): () => void {
    this.listener = options;
    return () => (this.listener = null);
  }
}
