import type { View } from 'react-native';

import type { Bytes } from './crypto';

/** Temporary files, named by URI. */
export interface FileStore {
  put(fileName: string, bytes: Bytes): Promise<string>;
  get(uri: string): Promise<Bytes>;
  /** Does nothing if the file is already gone. */
  remove(uri: string): Promise<void>;
}

/** The two renderers resolve to the URI of a temporary file. */
export interface OutputPort {
  renderPdf(html: string): Promise<string>;
  renderPng(view: View): Promise<string>;
  printHtml(html: string): Promise<void>;
  shareFile(file: { uri: string; fileName: string; mimeType: string }): Promise<void>;
}
