import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** About 300 KB, in base64. */
const TARGET_LENGTH = (330_000 * 4) / 3;

/** A busy shelf compresses far worse than a pack on a white ground. Quality gives way first, so that labels stay legible. */
const ATTEMPTS = [
  { side: 1600, compress: 0.75 },
  { side: 1600, compress: 0.5 },
  { side: 1280, compress: 0.5 },
  { side: 1024, compress: 0.5 },
  { side: 800, compress: 0.5 },
];

/** The server cannot read an iPhone's HEIC, and a full-size photo is too slow to send on a weak signal. */
export async function toJpeg(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  let jpegUri = uri;
  for (const { side, compress } of ATTEMPTS) {
    if (Math.max(image.width, image.height) > side) {
      const larger = image;
      image = await context.resize(image.width > image.height ? { width: side } : { height: side }).renderAsync();
      larger.release();
    }
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
    jpegUri = saved.uri;
    if ((saved.base64?.length ?? 0) <= TARGET_LENGTH) break;
  }
  context.release();
  image.release();
  return jpegUri;
}
