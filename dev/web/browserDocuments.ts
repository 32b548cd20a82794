import type { DocumentPort } from '../../src/ports/documents';

export function downloadUrl(url: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}

export function pickFile(accept = ''): Promise<File | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept });
  return new Promise((resolve) => {
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

export const browserDocuments: DocumentPort = {
  async saveDocument(fileName, bytes) {
    downloadUrl(
      URL.createObjectURL(new Blob([bytes], { type: 'application/octet-stream' })),
      fileName,
    );
    return true;
  },

  async pickDocument() {
    const file = await pickFile();
    return (
      file && {
        byteCount: file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      }
    );
  },
};
