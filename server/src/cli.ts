import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { issueOperatorCode } from './features/accounts/issueOperatorCode';
import { readConfig, SetupError } from './platform/config';
import { packageRoot } from './platform/packageRoot';
import { serve } from './serve';

const HELP = `Usage: supplier-retail-ordering [command]

  serve               Serve the API, the sockets and the web app (the default)
  code <identifier>   Issue a one-time sign-in code for an e-mail address or a phone number
  --help              Show this text
  --version           Show the version

Settings come from the environment: PORT, HOST, DATA_DIR, DATABASE_URL and others in docs/operating.md.`;

async function run([command = 'serve', ...words]: string[]): Promise<void> {
  switch (command) {
    case 'serve':
      return serve(readConfig(process.env));
    case 'code':
      return console.log(await issueOperatorCode(readConfig(process.env), words.join(' ')));
    case '--help':
      return console.log(HELP);
    case '--version':
      return console.log(
        (JSON.parse(readFileSync(join(packageRoot, 'package.json'), 'utf8')) as { version: string }).version,
      );
    default:
      throw new SetupError(`Unknown command: ${command}\n\n${HELP}`);
  }
}

run(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exitCode = 1;
});
