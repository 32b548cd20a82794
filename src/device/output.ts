import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import { getLibraryErrorCode } from '../model/errors';
import type { OutputPort } from '../ports/files';

/** A4 in points. iOS takes its margins from here, and Android from the page's CSS. */
const PAGE_OPTIONS = {
  width: 595,
  height: 842,
  margins: { top: 48, right: 48, bottom: 48, left: 48 },
};

export const output: OutputPort = {
  renderPdf: async (html) => (await printToFileAsync({ html, ...PAGE_OPTIONS })).uri,

  async renderPng(view) {
    // Without useRenderInContext, iOS returns a blank image for a tall view. It also returns a bare path.
    const path = await captureRef(view, { format: 'png', useRenderInContext: true });
    return path.startsWith('file://') ? path : `file://${path}`;
  },

  async printHtml(html) {
    try {
      await printAsync({ html, ...PAGE_OPTIONS });
    } catch (error) {
      // This is how iOS reports a cancel.
      if (getLibraryErrorCode(error) !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
  },

  shareFile: ({ uri, mimeType }) => shareAsync(uri, { mimeType }),
};
