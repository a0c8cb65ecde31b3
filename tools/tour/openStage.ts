import { execFile } from 'node:child_process';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import type { Organization } from '@sro/domain/organizations/schemas';
import { prepareDemo } from '../demo/prepareDemo';
import { passwordIn } from '../demo/seedDemo';
import { bundledCommand } from '../package/bundleServer';
import { ApiClient } from '../support/ApiClient';
import { launchServer } from '../support/launchServer';
import { register, type Member, type Person } from '../support/people';
import { findRecords } from './findRecords';

export interface Stage {
  url: string;
  people: { supplier: Member; outlet: Member; newcomer: Person; forgetful: Person };
  records: Record<string, string>;
  codeFor: (identifier: string) => Promise<string>;
  close: () => Promise<void>;
}

async function member(url: string, identifier: string, password: string): Promise<Member> {
  const api = new ApiClient(url);
  await api.authenticate('/auth/login', { identifier, password });
  const { organization } = await api.get<{ organization: Organization }>('/me');
  return { name: organization.name, identifier, password, api, organization };
}

/** Starts a throwaway server on a new demo, or on a copy of the one in `keptDemo`, which is made if it is not there. */
export async function openStage(keptDemo?: string): Promise<Stage> {
  const folder = await mkdtemp(join(tmpdir(), 'sro-tour-'));
  const dataDir = join(folder, 'data');
  const password = passwordIn(await prepareDemo(keptDemo ?? dataDir));
  if (keptDemo) await cp(keptDemo, dataDir, { recursive: true });
  const { url, env, stop } = await launchServer({ DATA_DIR: dataDir });
  const close = (): Promise<void> => stop().then(() => rm(folder, { recursive: true }));

  async function codeFor(identifier: string): Promise<string> {
    const { stdout } = await promisify(execFile)(process.execPath, [bundledCommand, 'code', identifier], { env });
    return /Code: (\d+)/.exec(stdout)?.[1] ?? '';
  }

  try {
    const [supplier, outlet, newcomer, forgetful] = await Promise.all([
      member(url, 'harbour@example.com', password),
      member(url, 'corner@example.com', password),
      register(url),
      register(url),
    ]);
    const records = await findRecords(supplier, outlet);
    return { url, people: { supplier, outlet, newcomer, forgetful }, records, codeFor, close };
  } catch (error) {
    await close();
    throw error;
  }
}
