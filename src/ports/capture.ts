export interface ScannerPort {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Resolves to the URI of a temporary copy, or to null if the user cancels. */
  pickImage(): Promise<string | null>;
  /** Resolves to null if the image holds no QR code. */
  decodeImage(uri: string): Promise<string | null>;
}

export interface Recognizer {
  languageTag: string;
  isOnDevice: boolean;
}

export interface ListenOptions extends Recognizer {
  /** An interim result replaces the previous one, and a final result ends the phrase. */
  onResult: (text: string, isFinal: boolean) => void;
  /** Always the last call. `errorCode` is a Web Speech error code. */
  onEnd: (errorCode: string | null) => void;
}

export interface SpeechPort {
  /** Prefers an on-device recogniser, and the nearest language that the phone supports. */
  chooseRecognizer(preferredTag: string): Promise<Recognizer>;
  requestPermission(isOnDevice: boolean): Promise<boolean>;
  /** Returns a function that stops listening, with no further callbacks. */
  startListening(options: ListenOptions): () => void;
}
