import { downloadUrl } from './browserDocuments';
import type { FileStore, OutputPort } from '../../src/ports/files';

const FRAME_ID = 'print-frame';

export const browserFiles: FileStore = {
  put: async (_fileName, bytes) =>
    URL.createObjectURL(new Blob([bytes], { type: 'application/octet-stream' })),
  get: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  remove: async (uri) => URL.revokeObjectURL(uri),
};

function loadInFrame(html: string): Promise<Window> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, srcdoc: html });
  frame.style.cssText = 'position: fixed; visibility: hidden';

  return new Promise((resolve) => {
    frame.onload = () => resolve(frame.contentWindow as Window);
    document.body.append(frame);
  });
}

export const browserOutput: OutputPort = {
  async renderPdf(html) {
    const { rasterizeToPdf } = await import('./rasterizeToPdf');
    return browserFiles.put('note.pdf', await rasterizeToPdf((await loadInFrame(html)).document));
  },

  async renderPng(view) {
    const { toPng } = await import('html-to-image');
    return toPng(view as unknown as HTMLElement, {
      pixelRatio: 2,
      skipFonts: true,
      style: { position: 'static' },
    });
  },

  printHtml: async (html) => (await loadInFrame(html)).print(),

  shareFile: async ({ uri, fileName }) => downloadUrl(uri, fileName),
};
