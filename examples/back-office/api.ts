import createClient from 'openapi-fetch';
import type { components, paths } from './openapi';

export type Schemas = components['schemas'];

const { SERVER = 'http://127.0.0.1:3000', KEY } = process.env;

export const api = createClient<paths>({
  baseUrl: SERVER,
  headers: { authorization: `Bearer ${KEY}` },
  fetch: (request) => fetch(request, { signal: AbortSignal.timeout(60_000) }),
});

interface Answer<Data> {
  data?: Data;
  error?: Schemas['Problem'];
  response: Response;
}

function explain({ title, detail, errors }: Schemas['Problem']): string {
  return errors?.map((field) => `${field.pointer}: ${field.detail}`).join(' ') ?? detail ?? title;
}

export function dataOf<Data>({ data, error, response }: Answer<Data>): Data {
  if (data === undefined)
    throw new Error(`${response.url} answered ${response.status}. ${error?.code ? explain(error) : 'Check SERVER.'}`);
  return data;
}

const BATCH_SIZE = 1000;

/** Sends any number of items, and reports those that are refused. The others go in all the same. */
export async function inBatches<Item>(
  label: string,
  items: Item[],
  send: (body: { items: Item[] }) => Promise<Answer<Schemas['BatchResult']>>,
): Promise<void> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    const part = items.slice(start, start + BATCH_SIZE);
    const { created, updated, unchanged, failed, results } = dataOf(await send({ items: part }));
    console.log(`${label}: ${created} created, ${updated} updated, ${unchanged} unchanged, ${failed} failed`);
    for (const [index, { error }] of results.entries()) {
      if (error) console.error(`Refused: ${JSON.stringify(part[index])}\n  ${explain(error)}`);
    }
  }
}
