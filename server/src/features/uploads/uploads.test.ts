import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { limits } from '@sro/domain/limits';
import sharp from 'sharp';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { newPerson, newProduct, newSupplier } from '../../../test/cast';
import { formWith, newUpload, plainImage } from '../../../test/images';
import { fieldRefusal, refusal } from '../../../test/refusal';
import { useServer } from '../../../test/useServer';
import { sweepUploads } from './sweepUploads';

const server = useServer();
const send = (bytes, query = '') => supplier.call(`POST /uploads?purpose=product${query}`, formWith(bytes));
const download = (url) => server.call(null, `GET ${url}`);
let supplier;

beforeEach(async () => void (supplier = await newSupplier(server)));
afterEach(() => server.setTime(undefined));

async function isRedAt(image, left, top) {
  const [red, , blue] = await sharp(image).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  return red > blue;
}

test('a photo stored sideways with a GPS position comes out upright at every size, without it', async () => {
  const leftHalf = await plainImage(1500, 1500, 'red').png().toBuffer();
  const sideways = await plainImage(3000, 1500, 'blue')
    .composite([{ input: leftHalf, left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '10/1 46/1 0/1', GPSMapDatum: 'WGS-84' } })
    .jpeg()
    .toBuffer();
  expect(sideways.includes('WGS-84')).toBe(true);
  const { status, body } = await send(sideways);
  expect({ status, ...body }).toMatchObject({ status: 201, width: 1024, height: 2048 });

  for (const [size, height] of Object.entries({ full: 2048, thumb: 320 })) {
    const { body: image, headers } = await download(`${body.url}?size=${size}`);
    expect(headers.get('content-type')).toBe('image/jpeg');
    const metadata = await sharp(image).metadata();
    expect([metadata.width, metadata.height]).toEqual([height / 2, height]);
    expect([metadata.exif, metadata.orientation]).toEqual([undefined, undefined]);
    expect([await isRedAt(image, height / 2 - 1, 0), await isRedAt(image, 0, height - 1)]).toEqual([true, false]);
  }
});

test.each(['png', 'webp'])('a small transparent %s keeps its size and gets a white ground', async (format) => {
  const { body } = await send(await plainImage(30, 20, '#0000').toFormat(format).toBuffer());
  expect(body).toMatchObject({ width: 30, height: 20 });
  expect(
    (
      await sharp((await download(body.url)).body)
        .raw()
        .toBuffer()
    )[0],
  ).toBe(255);
});

test('an empty, cut or foreign file is refused as not an image', async () => {
  const jpeg = await plainImage(600, 600).jpeg().toBuffer();
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const bytes of ['', 'a price list', svg, jpeg.subarray(0, 20), jpeg.subarray(0, jpeg.length / 2)]) {
    expect(await send(bytes)).toMatchObject(refusal(422, 'not-an-image'));
  }
});

test('a request with no file, or a broken form, says so', async () => {
  const call = 'POST /uploads?purpose=product';
  expect(await supplier.call(call, new FormData())).toMatchObject(fieldRefusal('/file', 'required'));
  expect(await supplier.call(call, {})).toMatchObject(refusal(400, 'bad-request'));
  for (const type of ['multipart/form-data', 'multipart/form-data; boundary=x']) {
    expect(await supplier.call(call, 'no form', { 'content-type': type })).toMatchObject(refusal(400, 'bad-request'));
  }
});

test('a photo past a limit is refused with that limit', async () => {
  const tooLarge = (limit) => ({ status: 413, body: { params: { limit } } });
  expect(await send(Buffer.alloc(limits.photoBytes + 1))).toMatchObject(tooLarge('15 MB'));
  const jpeg = await plainImage().jpeg().toBuffer();
  const frameSize = jpeg.indexOf('ffc0', 0, 'hex') + 5;
  jpeg.writeUInt16BE(5001, frameSize);
  jpeg.writeUInt16BE(10_000, frameSize + 2);
  expect(await send(jpeg)).toMatchObject(tooLarge('50 megapixels'));
});

test('a retry stores one image, and other content cannot replace it', async () => {
  const id = `&id=${randomUUID()}`;
  const [red, blue] = await Promise.all(['red', 'blue'].map((colour) => plainImage(8, 8, colour).png().toBuffer()));
  const answers = await Promise.all([send(red, id), send(red, id)]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 201]);
  for (const other of [blue, 'text']) expect(await send(other, id)).toMatchObject(refusal(409, 'id-reused'));
  expect(await isRedAt((await download(answers[0].body.url)).body, 0, 0)).toBe(true);
});

test('a product takes only product images that its supplier uploaded', async () => {
  const { url } = await newUpload(supplier);
  const product = await newProduct(supplier, { imageUrls: [url] });
  expect(product.imageUrls).toEqual([url]);
  const others = [await newUpload(await newSupplier(server)), await newUpload(supplier, 'logo')];
  for (const other of [...others.map((upload) => upload.url), `/uploads/${'-'.repeat(36)}`]) {
    expect(await supplier.call(`PATCH /products/${product.id}`, { imageUrls: [url, other] })).toMatchObject(
      fieldRefusal('/imageUrls/1', 'upload'),
    );
  }
});

test('a logo sent during onboarding is for the business of its sender alone', async () => {
  const person = await newPerson(server);
  const { url: logoUrl } = await newUpload(person, 'logo');
  expect(await supplier.call(`PATCH /organizations/${supplier.id}`, { logoUrl })).toMatchObject(
    fieldRefusal('/logoUrl', 'upload'),
  );
  const { organization } = await person.ok('POST /organizations', { kind: 'outlet', name: 'Kiosk', logoUrl });
  expect(organization.logoUrl).toBe(logoUrl);
});

test('an image is deleted once nothing has used it for 30 days', async () => {
  const [unused, dropped, kept] = await Promise.all([1, 2, 3].map(() => newUpload(supplier)));
  const logo = await newUpload(supplier, 'logo');
  await supplier.ok(`PATCH /organizations/${supplier.id}`, { logoUrl: logo.url });
  const product = await newProduct(supplier, { imageUrls: [dropped.url, kept.url], archived: true });
  async function leftAfter(days) {
    server.setTime(Date.parse(product.updatedAt) + days * 86_400_000);
    await sweepUploads(server.services);
    const files = readdirSync(join(server.services.config.DATA_DIR, 'files')).join();
    return [unused, dropped, kept, logo].filter(({ id }) => files.includes(id));
  }

  expect(await leftAfter(29)).toEqual([unused, dropped, kept, logo]);
  await supplier.signInAgain();
  await supplier.ok(`PATCH /products/${product.id}`, { imageUrls: [kept.url] });
  expect(await leftAfter(31)).toEqual([dropped, kept, logo]);
  expect(await leftAfter(60)).toEqual([kept, logo]);
  expect(await download(unused.url)).toMatchObject(refusal(404, 'not-found'));
});
