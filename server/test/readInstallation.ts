import { listSequences, listTables, readColumn } from '../src/operator/backup/catalog';
import { fileNameOf, imageSizes } from '../src/features/uploads/addresses';
import { openFileStore } from '../src/platform/fileStore';

/** Every row, sequence and image, but for the feed's epoch, which a restore renews. */
export async function readInstallation({ pool, config }) {
  const [tables, sequences, images] = [{}, {}, {}];
  const client = await pool.connect();
  await client.query('begin isolation level repeatable read; set local timezone = utc');
  for (const name of await listTables(client)) {
    const rows = await readColumn(client, `select to_json(t)::text from "${name}" t`);
    tables[name] = rows.filter((row) => !row.includes('feed-epoch')).sort();
  }
  for (const name of await listSequences(client))
    sequences[name] = await readColumn(client, `select last_value + is_called::int from "${name}"`);
  await client.query('commit').finally(() => client.release());
  for (const { id } of tables.uploads.map((row) => JSON.parse(row))) {
    for (const file of imageSizes.map((size) => fileNameOf(id, size)))
      images[file] = (await openFileStore(config).get(file)).toString('base64');
  }
  return { tables, sequences, images };
}
