import type { View } from 'react-native';

import type { ServiceContext } from './context';
import { encodeUtf8 } from '../crypto/cipher';
import { formatDraft } from '../model/listText';
import type { Draft } from '../model/note';
import { buildFileName, buildPrintHtml } from '../model/printDocument';
import { buildPreview, getDisplayTitle } from '../model/summary';
import type { Bytes } from '../ports/crypto';

const MIME_TYPES = { txt: 'text/plain', pdf: 'application/pdf', png: 'image/png' };

/** Takes plain drafts, which a locked note yields only after an unlock. */
export class ExportService {
  constructor(private readonly context: ServiceContext) {}

  exportText(draft: Draft): Promise<void> {
    return this.shareBytes(draft, 'txt', encodeUtf8(formatDraft(draft)));
  }

  async exportPdf(draft: Draft): Promise<void> {
    const uri = await this.context.device.output.renderPdf(buildPrintHtml(draft));
    await this.shareBytes(draft, 'pdf', await this.takeFile(uri));
  }

  async exportImage(draft: Draft, view: View): Promise<void> {
    const uri = await this.context.device.output.renderPng(view);
    await this.shareBytes(draft, 'png', await this.takeFile(uri));
  }

  printNote(draft: Draft): Promise<void> {
    return this.context.runSystemUi(
      () => this.context.device.output.printHtml(buildPrintHtml(draft)),
      'handOff',
    );
  }

  /** Runs at launch and not after sharing, because the receiving app may still be reading. */
  async removeExportedFiles(): Promise<void> {
    const { changeSettings, device, settings } = this.context;
    const { exportedUris } = settings.getState();
    if (exportedUris.length === 0) return;

    for (const uri of exportedUris) await device.files.remove(uri);
    await changeSettings({ exportedUris: [] });
  }

  private async takeFile(uri: string): Promise<Bytes> {
    const { files } = this.context.device;
    return files.get(uri).finally(() => files.remove(uri));
  }

  private async shareBytes(
    draft: Draft,
    extension: keyof typeof MIME_TYPES,
    bytes: Bytes,
  ): Promise<void> {
    const { changeSettings, device, runSystemUi, settings } = this.context;
    const title = getDisplayTitle({
      title: draft.title,
      preview: buildPreview({ ...draft, locked: false }),
    });
    const fileName = buildFileName(title, extension);

    const uri = await device.files.put(fileName, bytes);
    await changeSettings({ exportedUris: [...settings.getState().exportedUris, uri] });
    await runSystemUi(
      () => device.output.shareFile({ uri, fileName, mimeType: MIME_TYPES[extension] }),
      'handOff',
    );
  }
}
