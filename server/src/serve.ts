import { SetupError, type Config } from './platform/config';
import { startServer } from './startServer';

/** Runs the server until the process is told to stop. */
export async function serve(config: Config): Promise<void> {
  console.log(config.DATABASE_URL ? 'Opening PostgreSQL…' : `Opening the database in ${config.DATA_DIR}…`);
  const server = await startServer(config).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'EADDRINUSE' ? new SetupError(`Port ${config.PORT} is in use. Set PORT to another.`) : error;
  });
  console.log(`Ready.\n  App       ${server.url}/app\n  API docs  ${server.url}/docs`);
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void (closing ??= server.close()));
}
