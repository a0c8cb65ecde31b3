import type { Server as HttpServer } from 'node:http';
import type { ChangeEvent } from '@sro/domain/changes';
import { kindsOpenTo } from '@sro/domain/feed/eventTypes';
import { Server } from 'socket.io';
import type { Services } from '../../platform/context';
import type { Identify } from '../../platform/http/buildHttp';
import type { Repeater } from '../../platform/repeat';
import { announceChat } from './announceChat';
import { answerSocket } from './answerSocket';
import { eventsByOrganization } from './eventsByOrganization';
import { followChanges, type LoggedChange } from './followChanges';
import { keysRoom, personRoom, roomsFor, staffRoom, type SocketServer } from './sockets';

/** Tells this process's sockets what the change log says. */
export async function serveSockets(services: Services, http: HttpServer, identify: Identify): Promise<Repeater> {
  const io: SocketServer = new Server(http, { transports: ['websocket'], serveClient: false });

  io.use((socket, next) => {
    const { token } = socket.handshake.auth as { token?: unknown };
    if (typeof token !== 'string') return next(new Error('not-signed-in'));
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
    void socket.join(roomsFor(socket.data.person));
    answerSocket(services, socket, identify);
  });

  async function dropIfChanged(userId: string): Promise<void> {
    for (const socket of await io.in(personRoom(userId)).fetchSockets()) {
      const { token, person: before } = socket.data;
      const now = await identify(token);
      if (!now || now.role !== before.role || now.organization?.id !== before.organization?.id) socket.disconnect(true);
    }
  }

  /** An API key hears only of the kinds that its scopes let it read. */
  async function tellKeys(orgId: string, events: ChangeEvent[]): Promise<void> {
    for (const socket of await io.in(keysRoom(orgId)).fetchSockets()) {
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
    const events = await eventsByOrganization(services.db, changes, (orgId) =>
      [staffRoom(orgId), keysRoom(orgId)].some((room) => rooms.has(room)),
    );
    // Every read comes before the first emit: a failed read is tried again, and must not repeat what was said.
    await announceChat(services.db, io, changes);
    for (const [orgId, own] of events) {
      io.to(staffRoom(orgId)).emit('changes', own);
      await tellKeys(orgId, own);
    }
    // A badge change names the person who has read something, and is for their own devices alone.
    for (const { kind, recordId: id, action, byOrgId } of changes)
      if (kind === 'badge') io.to(personRoom(id)).emit('changes', [{ kind, action, id, byOrgId, notice: null }]);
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
