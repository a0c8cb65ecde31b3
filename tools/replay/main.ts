import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { runCommand } from '../support/runCommand';
import { replay } from './replay';

const USAGE = `Usage: npm run replay -- <folder of CSV files> [--url <server address>]

Places the files' invoices as orders, delivers them and compares the totals. It adds a supplier and
its outlets to the server, so use one with data of its own, started with RATE_LIMITS=off.
The address is http://127.0.0.1 at PORT (3000) unless --url gives another.`;

await runCommand(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      url: { type: 'string', default: `http://127.0.0.1:${process.env.PORT ?? 3000}` },
      help: { type: 'boolean' },
    },
  });
  if (values.help) return console.log(USAGE);
  const [folder, ...others] = positionals;
  if (!folder || others.length > 0 || !/^https?:\/\//.test(values.url)) throw new Error(USAGE);

  // npm runs scripts in the top folder, and INIT_CWD is where the command was typed.
  const path = resolve(process.env.INIT_CWD ?? '', folder);
  if (!(await replay(path, new URL(values.url).origin, console.log))) process.exitCode = 1;
});
