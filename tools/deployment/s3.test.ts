import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { sweepUploads } from '../../server/src/features/uploads/sweepUploads';
import { backUp } from '../../server/src/operator/backup/backUp';
import { restore } from '../../server/src/operator/backup/restore';
import { readConfig } from '../../server/src/platform/config';
import { fileStore } from '../../server/src/platform/fileStore';
import { startServer } from '../../server/src/startServer';
import { newSupplier } from '../../server/test/cast';
import { formWith, newUpload, plainImage } from '../../server/test/images';
import { refusal } from '../../server/test/refusal';
import { scratchDatabase, scratchFolder } from '../../server/test/scratch';
import { useServer } from '../../server/test/useServer';
import { startSeaweed } from './startSeaweed';

if (!process.env.WEED_PATH) throw new Error("Set WEED_PATH to SeaweedFS's weed program.");
const seaweed = await startSeaweed(process.env.WEED_PATH);
afterAll(seaweed.stop);
const server = useServer(seaweed.settings);

const configOf = (settings) =>
  readConfig({ DATA_DIR: scratchFolder(), WEB_DIR: scratchFolder(), PORT: '0', ...settings });
const imagesAt = (base, { url }) =>
  Promise.all(
    ['', '?size=thumb'].map(async (size) => Buffer.from(await (await fetch(base + url + size)).arrayBuffer())),
  );

test('a photo is kept in the bucket, moves to another by backup and restore, and is deleted once unused', async () => {
  const { config } = server.services;
  const upload = await newUpload(await newSupplier(server));
  const images = await imagesAt(server.url, upload);
  expect(images.map((bytes) => bytes.toString('hex', 0, 2))).toEqual(['ffd8', 'ffd8']);
  expect(existsSync(join(config.DATA_DIR, 'files', `${upload.id}.full.jpg`))).toBe(false);

  const file = join(scratchFolder(), 'backup.tar.gz');
  expect(await backUp(config, file)).toContain('2 image files');
  server.setTime(Date.now() + 31 * 86_400_000);
  await sweepUploads(server.services).finally(() => server.setTime(undefined));
  await expect(fileStore(server.services).get(`${upload.id}.full.jpg`)).rejects.toMatchObject({ code: 'ENOENT' });

  const S3_URL = `${config.S3_URL}/moved/`;
  const target = configOf({ ...seaweed.settings, S3_URL, DATABASE_URL: await scratchDatabase() });
  await restore(target, file);
  const moved = await startServer(target);
  onTestFinished(moved.close);
  expect(await imagesAt(moved.url, upload)).toEqual(images);
});

test('a wrong key stops the start', async () => {
  const config = configOf({ ...seaweed.settings, S3_SECRET_ACCESS_KEY: 'wrong' });
  await expect(startServer(config)).rejects.toThrow(/Cannot use the bucket .* 403 SignatureDoesNotMatch/);
});

test('while the store is down, an upload gets 503 and leaves no record', async () => {
  const supplier = await newSupplier(server);
  await seaweed.stop();
  const form = formWith(await plainImage().png().toBuffer());
  expect(await supplier.call('POST /uploads?purpose=product', form)).toMatchObject(refusal(503, 'unavailable'));
  expect((await server.services.pool.query('select from uploads')).rowCount).toBe(0);
});
