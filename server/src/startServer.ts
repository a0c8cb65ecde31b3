import { identify } from './features/accounts/identify';
import { serveSockets } from './features/changes/serveSockets';
import { openServices } from './openServices';
import type { Config } from './platform/config';
import type { Clock, Services } from './platform/context';
import { buildHttp, type Identify } from './platform/http/buildHttp';
import { routes } from './routes';

export interface RunningServer {
  url: string;
  services: Services;
  /** Lets requests that are under way finish, then closes the database. */
  close: () => Promise<void>;
}

export async function startServer(config: Config, { clock }: { clock?: Clock } = {}): Promise<RunningServer> {
  const { services, close: closeServices } = await openServices(config, clock);
  const whoHolds: Identify = (token) => identify(services, token);
  const app = await buildHttp(services, routes, whoHolds);
  const sockets = await serveSockets(services, app.server, whoHolds);
  const close = async (): Promise<void> => {
    await sockets.stop();
    await app.close();
    await closeServices();
  };
  try {
    return { url: await app.listen({ port: config.PORT, host: config.HOST }), services, close };
  } catch (error) {
    await close();
    throw error;
  }
}
