import { grants } from '@sro/domain/apiKeys/scopes';
import type { ServerEvents } from '@sro/domain/changes';
import type { DefaultEventsMap, Server, Socket } from 'socket.io';
import type { Person } from '../../platform/context';

interface Listener {
  token: string;
  person: Person;
}

// What a client sends is not typed, since it is checked as it arrives.
export type SocketServer = Server<DefaultEventsMap, ServerEvents, DefaultEventsMap, Listener>;
export type ClientSocket = Socket<DefaultEventsMap, ServerEvents, DefaultEventsMap, Listener>;

export const personRoom = (userId: string): string => `person:${userId}`;
export const staffRoom = (orgId: string): string => `staff:${orgId}`;
export const keysRoom = (orgId: string): string => `keys:${orgId}`;
/** Carries the channels of all the organisation's issues. */
export const chatRoom = (orgId: string): string => `chat:${orgId}`;

/** The server picks a socket's rooms, and a client cannot ask for another. */
export function roomsFor({ userId, organization, scopes }: Person): string[] {
  if (!organization) return [personRoom(userId)];
  const rooms = [personRoom(userId), (scopes ? keysRoom : staffRoom)(organization.id)];
  return !scopes || grants(scopes, 'issues:read') ? [...rooms, chatRoom(organization.id)] : rooms;
}
