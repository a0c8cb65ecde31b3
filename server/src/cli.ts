import { readConfig, SetupError } from './platform/config';
import { release } from './platform/release';

const HELP = `Usage: supplier-retail-ordering [command]

  serve               Serve the API, the sockets and the web app (the default)
  backup <file>       Save the records and the images in one .tar.gz file. The server may be running.
  restore <file>      Load a backup into a new data folder, or a new PostgreSQL database
  code <identifier>   Issue a one-time sign-in code for an e-mail address or a phone number
  renew-key           Replace the signing key, as after a backup has leaked. It signs everyone out.
  --help              Show this text
  --version           Show the version

Settings come from the environment: PORT, HOST, DATA_DIR, DATABASE_URL and others in docs/operating.md.`;

function oneFile(command: string, [file, ...rest]: string[]): string {
  if (file && !file.startsWith('-') && rest.length === 0) return file;
  throw new SetupError(`Name one file: supplier-retail-ordering ${command} backup.tar.gz`);
}

/** Each command loads only the code that it needs. */
async function run([command = 'serve', ...words]: string[]): Promise<void> {
  if ([command, ...words].includes('--help')) return console.log(HELP);
  if (['serve', 'renew-key'].includes(command) && words.length > 0)
    throw new SetupError(`${command} takes no options.\n\n${HELP}`);
  switch (command) {
    case 'serve': {
      const { serve } = await import('./serve');
      return serve(readConfig(process.env));
    }
    case 'backup': {
      const { backUp } = await import('./operator/backup/backUp');
      return console.log(await backUp(readConfig(process.env), oneFile(command, words)));
    }
    case 'restore': {
      const { restore } = await import('./operator/backup/restore');
      return console.log(await restore(readConfig(process.env), oneFile(command, words)));
    }
    case 'code':
    case 'renew-key': {
      const { runErrand } = await import('./operator/runErrand');
      return console.log(await runErrand(readConfig(process.env), { name: command, argument: words.join(' ') }));
    }
    case '--version':
      return console.log(release());
    default:
      throw new SetupError(`Unknown command: ${command}\n\n${HELP}`);
  }
}

run(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exitCode = 1;
});
