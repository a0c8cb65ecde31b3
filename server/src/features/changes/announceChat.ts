import { inArray } from 'drizzle-orm';
import type { Db } from '../../platform/database/openDatabase';
import { messages } from '../../schema/issues';
import { viewMessage } from '../issues/messages';
import type { LoggedChange } from './followChanges';
import { chatRoom, type SocketServer } from './sockets';

/** Gives each message, and each closing, to the sockets here that belong to one of the issue's two businesses. */
export async function announceChat(db: Db, io: SocketServer, changes: LoggedChange[]): Promise<void> {
  const roomsOf = ({ supplierId, outletId }: LoggedChange): string[] =>
    [supplierId, outletId].flatMap((id) => (id ? chatRoom(id) : []));
  const heard = changes.filter((change) => roomsOf(change).some((room) => io.sockets.adapter.rooms.has(room)));
  const ids = heard.flatMap(({ kind, recordId }) => (kind === 'message' ? recordId : []));
  const rows = ids.length > 0 ? await db.select().from(messages).where(inArray(messages.id, ids)) : [];
  const sent = new Map(rows.map((row) => [row.id, viewMessage(row)]));

  for (const change of heard) {
    const { kind, recordId, notice } = change;
    const message = kind === 'message' && sent.get(recordId);
    if (message) io.to(roomsOf(change)).emit('message:new', message);
    if (kind === 'issue' && notice?.status === 'closed')
      io.to(roomsOf(change)).emit('issue:closed', { issueId: recordId });
  }
}
