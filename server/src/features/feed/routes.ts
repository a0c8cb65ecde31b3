import { eventTypes, kindOf, kindsOpenTo } from '@sro/domain/feed/eventTypes';
import { FeedPage, type FeedEntry } from '@sro/domain/feed/schemas';
import { PageQuery } from '@sro/domain/fields';
import type { Context } from '../../platform/context';
import { member } from '../../platform/http/access';
import { JsonText } from '../../platform/http/JsonText';
import { route, type Route } from '../../platform/http/route';
import { cursorAt, positionOf } from './cursors';
import { numberOwnChanges, readEntries } from './readEntries';

async function readFeed(ctx: Context, { cursor, limit }: PageQuery): Promise<JsonText<FeedPage>> {
  const after = cursor ? await positionOf(ctx, cursor) : 0;
  const kinds = kindsOpenTo(ctx.caller.scopes);
  const types = eventTypes.filter((type) => kinds.includes(kindOf(type)));
  await numberOwnChanges(ctx);
  const { entries, position } = await readEntries(ctx, { after, types, limit });
  const items = entries.map(
    ({ id, type, at, dataJson }) => JsonText.of<FeedEntry>({ id, type, at }, { data: dataJson }).text,
  );
  return JsonText.ofPage({ items, nextCursor: await cursorAt(ctx, position) });
}

export const feedRoutes: Route[] = [
  route({
    method: 'GET',
    url: '/changes',
    summary: "Follow every change to your records, oldest first, within the key's read scopes",
    access: member({ side: 'supplier', area: 'any' }),
    query: PageQuery,
    response: FeedPage,
    errors: ['cursor-gone'],
    handle: (ctx, { query }) => readFeed(ctx, query),
  }),
];
