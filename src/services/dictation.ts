import { createStore } from 'zustand/vanilla';

import type { ServiceContext } from './context';

export type DictationStatus =
  'starting' | 'listening' | 'stopped' | 'refused' | 'needsConnection' | 'interrupted';

interface DictationState {
  status: DictationStatus;
  isOnDevice: boolean;
  /** The phrases that have been inserted. */
  finalText: string;
  interimText: string;
}

const QUIET_ERROR_CODES = ['no-speech', 'speech-timeout', 'aborted'];

function getEndStatus(errorCode: string | null, isOnline: boolean): DictationStatus {
  if (errorCode === null || QUIET_ERROR_CODES.includes(errorCode)) return 'stopped';
  if (errorCode === 'not-allowed') return 'refused';

  const isUnsupported =
    errorCode === 'language-not-supported' || errorCode === 'service-not-allowed';
  return errorCode === 'network' || (isUnsupported && !isOnline)
    ? 'needsConnection'
    : 'interrupted';
}

/** One dictation. However it ends, the words heard so far reach `insertPhrase`. */
export class Dictation {
  readonly store = createStore<DictationState>(() => ({
    status: 'stopped',
    isOnDevice: false,
    finalText: '',
    interimText: '',
  }));
  private stopRecognizer: (() => void) | null = null;

  constructor(
    private readonly context: ServiceContext,
    private readonly insertPhrase: (phrase: string) => void,
  ) {}

  async startListening(preferredTag: string, isOnline: boolean): Promise<void> {
    const { speech } = this.context.device;
    this.store.setState({ status: 'starting' });

    const { languageTag, isOnDevice } = await speech.chooseRecognizer(preferredTag);
    if (!isOnDevice && !isOnline) return this.finishListening('needsConnection');
    if (!(await this.context.runSystemUi(() => speech.requestPermission(isOnDevice))))
      return this.finishListening('refused');
    if (this.store.getState().status !== 'starting') return;

    this.store.setState({ status: 'listening', isOnDevice });
    this.stopRecognizer = speech.startListening({
      languageTag,
      isOnDevice,
      onResult: (text, isFinal) => {
        // Some recognisers end a phrase with an empty final result.
        if (text.trim() !== '') this.store.setState({ interimText: text.trim() });
        if (isFinal) this.commitPhrase();
      },
      onEnd: (errorCode) => this.finishListening(getEndStatus(errorCode, isOnline)),
    });
  }

  stopListening(): void {
    this.stopRecognizer?.();
    this.finishListening('stopped');
  }

  private finishListening(status: DictationStatus): void {
    this.stopRecognizer = null;
    this.commitPhrase();
    this.store.setState({ status });
  }

  private commitPhrase(): void {
    const { finalText, interimText } = this.store.getState();
    if (interimText === '') return;

    this.store.setState({ finalText: `${finalText} ${interimText}`.trim(), interimText: '' });
    this.insertPhrase(interimText);
  }
}
