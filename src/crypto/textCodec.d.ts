// Hermes provides TextEncoder and Expo provides TextDecoder. React Native's types declare neither.
declare class TextEncoder {
  encode(text: string): Uint8Array<ArrayBuffer>;
}

declare class TextDecoder {
  decode(bytes: Uint8Array): string;
}
