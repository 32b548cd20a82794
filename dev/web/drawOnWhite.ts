/** Draws an image on a white canvas of its size. */
export async function drawOnWhite(uri: string): Promise<CanvasRenderingContext2D> {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();

  const { width, height } = image;
  const context = Object.assign(document.createElement('canvas'), { width, height }).getContext(
    '2d',
  );
  if (!context) throw new Error(`Cannot create a ${width} × ${height} canvas.`);

  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(image, 0, 0);
  return context;
}
