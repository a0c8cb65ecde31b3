import type { LookupAddress } from 'node:dns';
import { lookup } from 'node:dns/promises';
import type { LookupFunction } from 'node:net';
import { mayConnectTo } from './addressGuard';

export class ClosedAddress extends Error {}

/** Node resolves only a few names at a time, so the tries that wait for one slow name share a turn. */
const underWay = new Map<string, Promise<LookupAddress[]>>();

function resolve(hostname: string): Promise<LookupAddress[]> {
  const addresses = underWay.get(hostname) ?? lookup(hostname, { all: true }).finally(() => underWay.delete(hostname));
  underWay.set(hostname, addresses);
  return addresses;
}

/**
 * The socket connects only to what this hands it, so a name cannot resolve one way for the check and another way for
 * the connection.
 */
export function guardedLookup(allowed: readonly string[]): LookupFunction {
  return (hostname, { all }, done) => {
    resolve(hostname).then(
      (addresses) => {
        const open = addresses.filter(({ address }) => mayConnectTo(address, allowed));
        if (!open[0]) return done(new ClosedAddress(), []);
        return all ? done(null, open) : done(null, open[0].address, open[0].family);
      },
      (error: Error) => done(error, []),
    );
  };
}
