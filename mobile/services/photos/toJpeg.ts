import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const LONGEST_SIDE = 1600;

/** The server cannot read an iPhone's HEIC, and a full-size photo is too slow to send on a weak signal. */
export async function toJpeg(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > LONGEST_SIDE) {
    context.resize(image.width > image.height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
    image = await context.renderAsync();
  }
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
  context.release();
  image.release();
  return saved.uri;
}
