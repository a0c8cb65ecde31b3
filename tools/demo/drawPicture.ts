import sharp from 'sharp';

const CAP = '#334155';
const METAL = '#CBD5E1';

const rect = (x: number, y: number, width: number, height: number, radius: number, fill: string): string =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
const shade = (path: string): string => `<path d="${path}" fill="#000" opacity=".18"/>`;

/** Packs on a canvas 100 wide, standing on y = 88, each in the current colour. */
const shapes = {
  bottle: `<path d="M45 17h10v8c0 5 9 8 9 17v41q0 5-5 5H41q-5 0-5-5V42c0-9 9-12 9-17z"/>${rect(44, 11, 12, 7, 1.5, CAP)}`,
  can: `${rect(35, 19, 30, 69, 3, METAL)}${rect(32, 23, 36, 61, 4, 'currentColor')}`,
  carton: `<path d="M37 13h26v6l5 12v57H32V31l5-12z"/>${shade('M37 19h26l5 12H32z')}<circle cx="56" cy="25" r="3.5" fill="#fff"/>`,
  jar: `${rect(28, 35, 44, 53, 10, 'currentColor')}${rect(31, 26, 38, 11, 2.5, CAP)}`,
  bag: `<path d="M26 16h48l-2 9q6 27 0 54l2 9H26l2-9q-6-27 0-54z"/>${shade('M26 16h48l-2 7H28zM28 81h44l2 7H26z')}`,
  box: `<path d="M29 24l7-7h42v64l-7 7H29z"/>${shade('M71 24l7-7v64l-7 7z')}${shade('M29 24l7-7h42l-7 7z')}`,
};
export type Shape = keyof typeof shapes;

// There is no lettering, which would depend on the machine's fonts.
const LEAF = '<path d="M44 63q-1-13 13-13 1 13-11 12l5-7z"/>';

function render(colour: string, drawing: string, width = 100): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width * 6}" height="600" viewBox="0 0 ${width} 100"
    color="${colour}" fill="${colour}">${rect(0, 0, width, 100, 0, '#fff')}${drawing}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

export const drawnPack = (shape: Shape, colour: string): string =>
  `<g color="${colour}" fill="${colour}">${shapes[shape]}<circle cx="50" cy="56" r="11.5" fill="#fff"/>${LEAF}</g>`;

export function drawProduct(shape: Shape, colour: string): Promise<Buffer> {
  const ground =
    '<rect width="100" height="100" opacity=".12"/><ellipse cx="51" cy="88" rx="30" ry="3" opacity=".25"/>';
  return render(colour, ground + drawnPack(shape, colour));
}

/** Three of a pack in a row, for a post. */
export function drawBanner(shape: Shape, colour: string): Promise<Buffer> {
  const packs = [-3, 39, 81].map((x) => `<g transform="translate(${x} 14) scale(.72)">${drawnPack(shape, colour)}</g>`);
  return render(colour, `<rect width="150" height="100" opacity=".12"/>${packs.join('')}`, 150);
}

export function drawLogo(colour: string): Promise<Buffer> {
  const mark = `<g fill="#fff" transform="translate(50 50) scale(3.6) translate(-50.5 -56.5)">${LEAF}</g>`;
  return render(colour, `<rect width="100" height="100"/>${mark}`);
}
