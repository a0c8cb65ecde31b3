import { limits } from '@sro/domain/limits';
import { Refusal } from '../../platform/Refusal';
import type { ImageSize } from './addresses';

interface Rendering extends Record<ImageSize, Buffer> {
  width: number;
  height: number;
}

const LONGEST_SIDE: Record<ImageSize, number> = { full: 2048, thumb: 320 };

/** The first bytes of JPEG, PNG and WebP, in hex. No other kind of file reaches sharp, which would also draw SVG. */
const SIGNATURE = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

function refuseUnreadable(): never {
  throw new Refusal('not-an-image');
}

/** Draws the picture afresh as upright JPEGs, which leaves its metadata, such as a GPS position, behind. */
export async function renderImage(bytes: Buffer): Promise<Rendering> {
  if (!SIGNATURE.test(bytes.toString('hex', 0, 12))) refuseUnreadable();
  // Loaded on first use, to keep the server's start quick and small.
  const { default: sharp } = await import('sharp');
  const header = await sharp(bytes, { limitInputPixels: false }).metadata().catch(refuseUnreadable);
  if (header.width * header.height > limits.photoPixels) {
    throw new Refusal('too-large', { limit: `${limits.photoPixels / 1e6} megapixels` });
  }
  const shrink = (source: Buffer, size: ImageSize): ReturnType<typeof sharp> =>
    sharp(source, { autoOrient: true, failOn: 'error' })
      .resize(LONGEST_SIDE[size], LONGEST_SIDE[size], { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg();
  const { data: full, info } = await shrink(bytes, 'full')
    .toBuffer({ resolveWithObject: true })
    .catch(refuseUnreadable);
  return { full, thumb: await shrink(full, 'thumb').toBuffer(), width: info.width, height: info.height };
}
