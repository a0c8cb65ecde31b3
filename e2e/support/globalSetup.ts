import { launchServer } from '../../tools/support/launchServer';

/** Starts the one server that all browser tests share. Each test makes its own people, so none sees another's data. */
export default async function globalSetup(): Promise<() => Promise<void>> {
  const server = await launchServer({ WEBHOOK_ALLOW: '127.0.0.1/32' });
  process.env.E2E_SERVER_URL = server.url;
  process.env.E2E_SERVER_ENV = JSON.stringify(server.env);
  return server.stop;
}
