import { identify } from './features/accounts/identify';
import { serveApiDocs } from './features/apiDocs/serveApiDocs';
import { identifyKey } from './features/apiKeys/identifyKey';
import { isApiKey } from './features/apiKeys/keyText';
import { serveSockets } from './features/changes/serveSockets';
import { keepSweeping } from './features/uploads/sweepUploads';
import { runWebhooks } from './features/webhooks/runWebhooks';
import { openServices } from './openServices';
import { answerLetters } from './operator/letterbox';
import type { Config } from './platform/config';
import type { Clock, Services } from './platform/context';
import { buildHttp, type Identify } from './platform/http/buildHttp';
import { drainer } from './platform/http/drainer';
import { routes } from './routes';

export interface RunningServer {
  url: string;
  services: Services;
  /** Lets requests that are under way finish, then closes the database. */
  close: () => Promise<void>;
}

export async function startServer(config: Config, { clock }: { clock?: Clock } = {}): Promise<RunningServer> {
  const { services, close: closeServices } = await openServices(config, clock);
  const whoHolds: Identify = (token) => (isApiKey(token) ? identifyKey : identify)(services, token);
  const app = await buildHttp(services, routes, whoHolds);
  await serveApiDocs(app, routes);
  const sockets = await serveSockets(services, app.server, whoHolds);
  const sweeper = keepSweeping(services);
  const webhooks = runWebhooks(services);
  const letters = config.DATABASE_URL ? null : await answerLetters(services);
  const drain = drainer(app);
  const close = async (): Promise<void> => {
    await Promise.all([drain(), ...[sockets, webhooks, sweeper, letters].map((job) => job?.stop())]);
    await closeServices();
  };
  try {
    return { url: await app.listen({ port: config.PORT, host: config.HOST }), services, close };
  } catch (error) {
    await close();
    throw error;
  }
}
