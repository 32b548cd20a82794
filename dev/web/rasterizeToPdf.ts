import { PageSizes, PDFDocument } from '@cantoo/pdf-lib';

import { drawOnWhite } from './drawOnWhite';
import type { Bytes } from '../../src/ports/crypto';

const MARGIN_PT = 48;
const POINTS_PER_PIXEL = 0.75;
/** A4 less its margins, in CSS pixels. */
const WIDTH = 665;
const HEIGHT = 994;

/** A page cannot ask the browser for a PDF. CSS columns break the pages, and each becomes an image. */
export async function rasterizeToPdf({ body, documentElement }: Document): Promise<Bytes> {
  body.style.cssText = `width: ${WIDTH}px; height: ${HEIGHT}px; columns: ${WIDTH}px; column-gap: 0; column-fill: auto`;
  const pageCount = Math.round(body.scrollWidth / WIDTH);
  const pdf = await PDFDocument.create();

  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    body.style.marginLeft = `${-pageIndex * WIDTH}px`;
    const xhtml = new XMLSerializer()
      .serializeToString(documentElement)
      .replace(/[^\P{Cc}\t\n]/gu, '');
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${2 * WIDTH}" height="${2 * HEIGHT}" viewBox="0 0 ${WIDTH} ${HEIGHT}"><foreignObject width="100%" height="100%">${xhtml}</foreignObject></svg>`;
    const { canvas } = await drawOnWhite(`data:image/svg+xml,${encodeURIComponent(svg)}`);

    const image = await pdf.embedJpg(canvas.toDataURL('image/jpeg'));
    pdf.addPage(PageSizes.A4).drawImage(image, {
      x: MARGIN_PT,
      y: MARGIN_PT,
      width: WIDTH * POINTS_PER_PIXEL,
      height: HEIGHT * POINTS_PER_PIXEL,
    });
  }
  return new Uint8Array(await pdf.save());
}
