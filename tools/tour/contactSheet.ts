import sharp, { type Sharp } from 'sharp';

const GAP = 24;

/** Lays pictures of one size out in rows, with a gap between them. */
export async function contactSheet(pictures: Buffer[], columns: number, background: string): Promise<Sharp> {
  const { width, height } = await sharp(pictures[0]).metadata();
  const size = {
    width: Math.min(columns, pictures.length) * (width + GAP) - GAP,
    height: Math.ceil(pictures.length / columns) * (height + GAP) - GAP,
  };
  return sharp({ create: { ...size, channels: 4, background } }).composite(
    pictures.map((input, index) => ({
      input,
      left: (index % columns) * (width + GAP),
      top: Math.floor(index / columns) * (height + GAP),
    })),
  );
}
