import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, View } from 'react-native';

import { NoteImage } from './NoteImage';
import { confirmAction } from '../../../components/Dialog';
import { FormError } from '../../../components/FormError';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { useOverlay } from '../../../hooks/useOverlay';
import { useServices } from '../../../hooks/useServices';
import { useSubmission } from '../../../hooks/useSubmission';
import { getContentText } from '../../../model/note';
import { layout } from '../../../theme/layout';
import type { SessionProps } from '../editorContext';

/** A phone draws the image as one bitmap. */
const MAX_IMAGE_HEIGHT_PX = 8_000;
/** Past either of these the image would be too tall, so it is not even laid out. */
const MAX_IMAGE_TEXT_LENGTH = 8_000;
const MAX_IMAGE_LINE_COUNT = 170;

export function ExportSheet({ session }: SessionProps): ReactNode {
  const { t } = useTranslation();
  const { exporter } = useServices();
  const { close } = useOverlay();
  const imageRef = useRef<View>(null);
  const imageHeightRef = useRef(0);
  const { submit, isBusy, errorMessage } = useSubmission((runExport: () => Promise<void>) =>
    runExport().then(close),
  );

  const { draft } = session;
  const text = getContentText(draft.content);
  const mayFitImage =
    text.length <= MAX_IMAGE_TEXT_LENGTH && text.split('\n').length <= MAX_IMAGE_LINE_COUNT;

  async function exportImageOrOfferPdf(): Promise<void> {
    const view = imageRef.current;
    if (view && imageHeightRef.current * PixelRatio.get() <= MAX_IMAGE_HEIGHT_PX)
      return exporter.exportImage(draft, view);

    const isConfirmed = await confirmAction({
      title: t('export.tooLongTitle'),
      message: t('export.tooLongMessage'),
      confirmLabel: t('export.asPdf'),
    });
    if (isConfirmed) await exporter.exportPdf(draft);
  }

  return (
    <Sheet title={t('export.title')}>
      <ListRow
        icon="pdf"
        label={t('export.pdf')}
        disabled={isBusy}
        onPress={() => submit(() => exporter.exportPdf(draft))}
      />
      <ListRow
        icon="image"
        label={t('export.image')}
        disabled={isBusy}
        onPress={() => submit(exportImageOrOfferPdf)}
      />
      <ListRow
        icon="text"
        label={t('export.text')}
        disabled={isBusy}
        onPress={() => submit(() => exporter.exportText(draft))}
      />
      <ListRow
        icon="print"
        label={t('export.print')}
        disabled={isBusy}
        onPress={() => submit(() => exporter.printNote(draft))}
      />
      <View style={layout.gutterMargin}>
        <FormError message={errorMessage} />
      </View>
      {mayFitImage && (
        <NoteImage
          ref={imageRef}
          draft={draft}
          colorId={session.state.attributes.colorId}
          onHeightChange={(height) => (imageHeightRef.current = height)}
        />
      )}
    </Sheet>
  );
}
