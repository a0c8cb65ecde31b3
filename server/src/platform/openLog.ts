import type { FastifyBaseLogger, FastifyRequest } from 'fastify';
import { pino } from 'pino';
import type { Config } from './config';

const serializers = {
  // A query may hold a secret, as an invitation's link does.
  req: ({ method, url, ip }: FastifyRequest) => ({ method, url: url.split('?')[0], remoteAddress: ip }),
  // The other fields of a database's error quote rows, and the connection with its password.
  err: ({ message, code, constraint, stack }: Record<string, unknown>) => ({ message, code, constraint, stack }),
};

export const openLog = (config: Config): FastifyBaseLogger => pino({ level: config.LOG_LEVEL, serializers });
