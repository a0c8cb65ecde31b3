import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Config } from '../platform/config';
import type { Services } from '../platform/context';
import { repeat, type Repeater } from '../platform/repeat';
import { errands, type Errand } from './errands';

export const LETTER_PAUSE_MS = 200;

export type Answer = { result: string } | { failure: string };

/** Only one process can open the embedded database, so a command leaves its errand in this folder for the server. */
export const letterbox = ({ DATA_DIR }: Config): string => join(DATA_DIR, 'errands');

export async function leaveLetter(path: string, letter: Errand | Answer): Promise<void> {
  await mkdir(dirname(path), { recursive: true, mode: 0o700 });
  await writeFile(`${path}.new`, JSON.stringify(letter));
  await rename(`${path}.new`, path);
}

export async function takeLetter<Letter>(path: string): Promise<Letter> {
  const text = await readFile(path, 'utf8');
  await rm(path);
  return JSON.parse(text) as Letter;
}

/** Runs the errands of an operator's commands. Whoever may write in the data folder is the operator. */
export async function answerLetters(services: Services): Promise<Repeater> {
  const folder = letterbox(services.config);
  await mkdir(folder, { recursive: true, mode: 0o700 });

  async function answerAll(): Promise<void> {
    for (const file of (await readdir(folder)).filter((name) => name.endsWith('.errand'))) {
      const { name, argument } = await takeLetter<Errand>(join(folder, file));
      const answer = await errands[name](services, argument).then(
        (result) => ({ result }),
        (error: Error) => ({ failure: error.message }),
      );
      await leaveLetter(join(folder, file.replace(/errand$/, 'answer')), answer);
    }
  }
  return repeat(LETTER_PAUSE_MS, answerAll, (err) => services.log.error({ err }, "an operator's errand failed"));
}
