import type { Server as HttpServer } from 'node:http';
import type { ChangeEvent, ServerEvents } from '@sro/domain/changes';
import { kindsOpenTo } from '@sro/domain/feed/eventTypes';
import { Server, type DefaultEventsMap } from 'socket.io';
import type { Person, Services } from '../../platform/context';
import type { Identify } from '../../platform/http/buildHttp';
import type { Repeater } from '../../platform/repeat';
import { eventsByOrganization } from './eventsByOrganization';
import { followChanges, type LoggedChange } from './followChanges';

interface Listener {
  token: string;
  person: Person;
}

/** Tells this process's sockets what the change log says. A socket's rooms are its person's and organisation's ids. */
export async function serveSockets(services: Services, http: HttpServer, identify: Identify): Promise<Repeater> {
  const io = new Server<DefaultEventsMap, ServerEvents, DefaultEventsMap, Listener>(http, {
    transports: ['websocket'],
    serveClient: false,
  });

  io.use((socket, next) => {
    const token = String(socket.handshake.auth.token);
    identify(token).then(
      (person) => {
        if (!person) return next(new Error('not-signed-in'));
        socket.data = { token, person };
        next();
      },
      () => next(new Error('unavailable')),
    );
  });
  io.on('connection', (socket) => {
    const { userId, organization, scopes } = socket.data.person;
    void socket.join(`person:${userId}`);
    if (organization) void socket.join(`${scopes ? 'keys' : 'org'}:${organization.id}`);
  });

  async function dropIfChanged(userId: string): Promise<void> {
    for (const socket of await io.in(`person:${userId}`).fetchSockets()) {
      const { token, person: before } = socket.data;
      const now = await identify(token);
      if (!now || now.role !== before.role || now.organization?.id !== before.organization?.id) socket.disconnect(true);
    }
  }

  /** An API key hears only of the kinds that its scopes let it read. */
  async function tellKeys(orgId: string, events: ChangeEvent[]): Promise<void> {
    for (const socket of await io.in(`keys:${orgId}`).fetchSockets()) {
      const kinds: string[] = kindsOpenTo(socket.data.person.scopes);
      const open = events.filter(({ kind }) => kinds.includes(kind));
      if (open.length > 0) socket.emit('changes', open);
    }
  }

  async function announce(changes: LoggedChange[]): Promise<void> {
    for (const { kind, recordId } of changes)
      if (['member', 'session', 'apiKey'].includes(kind)) await dropIfChanged(recordId);
    const { rooms } = io.sockets.adapter;
    if (rooms.size === 0) return;
    const events = await eventsByOrganization(services.db, changes, (orgId) => rooms.has(`org:${orgId}`) || rooms.has(`keys:${orgId}`));
    for (const [orgId, own] of events) {
io.to(`org:${orgId}`).emit('changes', own);
await tellKeys(orgId, own);
}
  }

  const follower = await followChanges(services, announce);
  return {
    async stop() {
      await follower.stop();
      // Closing the transports, and not the sockets, makes clients come back by themselves.
      io.engine.close();
    },
  };
}
