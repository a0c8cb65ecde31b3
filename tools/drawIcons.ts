import { join } from 'node:path';
import sharp from 'sharp';
import { root } from './support/root';

/** The app's primary colour, which app.json repeats behind the adaptive icon and the splash screen. */
const BLUE = '#2563EB';
const SIDE = 1024;

/** A shop's awning over a parcel, in one colour with cut-outs, so that Android can tint it. Centred on 0,0. */
function mark(scale: number): string {
  const stripes = [-2, -1, 0, 1].map((place) => {
    const [top, bottom] = [place * 120 + 7, place * 160 + 7];
    return `<path d="M${top} -290h106L${bottom + 146} -130v20a73 73 0 0 1 -146 0v-20z"/>`;
  });
  const parcel = 'M-230 10h180v120l50 -32l50 32v-120h180v250a36 36 0 0 1 -36 36h-388a36 36 0 0 1 -36 -36z';
  return `<g fill="#fff" transform="scale(${scale})">${stripes.join('')}<path d="${parcel}"/></g>`;
}

function ground(cornerRadius: number): string {
  return `<rect x="${-SIDE / 2}" y="${-SIDE / 2}" width="${SIDE}" height="${SIDE}" rx="${cornerRadius}" fill="${BLUE}"/>`;
}

function drawing(shapes: string): ReturnType<typeof sharp> {
  const box = `${-SIDE / 2} ${-SIDE / 2} ${SIDE} ${SIDE}`;
  return sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="${box}">${shapes}</svg>`));
}

const icons = {
  // The App Store refuses an icon that has an alpha channel.
  icon: drawing(ground(0) + mark(1)).removeAlpha(),
  // Android's masks keep only a circle of 61% of the side.
  mark: drawing(mark(0.78)),
  favicon: drawing(ground(200) + mark(1.25)).resize(96),
};

for (const [name, image] of Object.entries(icons)) {
  await image.png({ compressionLevel: 9 }).toFile(join(root, 'mobile/assets', `${name}.png`));
}
