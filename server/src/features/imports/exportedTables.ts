import type { Page, PageQuery } from '@sro/domain/fields';
import { importFields } from '@sro/domain/imports/importFields';
import type { LedgerExportQuery } from '@sro/domain/imports/schemas';
import { limits } from '@sro/domain/limits';
import type { Link } from '@sro/domain/links/schemas';
import { respellAmount } from '@sro/domain/money';
import type { Product } from '@sro/domain/products/schemas';
import { and, eq, gte, lte, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Context } from '../../platform/context';
import { paginate } from '../../platform/database/paginate';
import type { Column, Table } from '../../platform/exportTable';
import { Refusal } from '../../platform/Refusal';
import { categories } from '../../schema/categories';
import { ledgerEntries } from '../../schema/ledger';
import { links } from '../../schema/links';
import { products } from '../../schema/products';
import { listLinks } from '../links/queries';
import { listProducts } from '../products/queries';

const WIDE = 38;

/** Counts first, so that an export past the limit is refused before a row is read. */
async function allOf<Row>(
  { db }: Context,
  table: PgTable,
  where: SQL | undefined,
  list: (page: PageQuery) => Promise<Page<Row>>,
): Promise<Row[]> {
  if ((await db.$count(table, where)) > limits.exportRows)
    throw new Refusal('export-too-large', { limit: limits.exportRows });
  const rows: Row[] = [];
  let cursor: string | undefined;
  do {
    const { items, nextCursor } = await list({ limit: limits.pageRows, cursor });
    rows.push(...items);
    cursor = nextCursor ?? undefined;
  } while (cursor);
  return rows;
}

function column<Row>({ heading }: { heading: string }, cell: Column<Row>['cell'], width = 18): Column<Row> {
  return { heading, cell, width };
}

export async function productTable(ctx: Context): Promise<Table<Product>> {
  const { orgId } = ctx.caller;
  const rows = await allOf(ctx, products, eq(products.supplierId, orgId), (page) =>
    listProducts(ctx, page).then((text) => text.parse()),
  );
  const own = await ctx.db.select().from(categories).where(eq(categories.supplierId, orgId));
  const names = new Map<string | null, string>(own.map(({ id, name }) => [id, name]));
  const fields = importFields.products;
  const columns: Column<Product>[] = [
    column(fields.sku, ({ sku }) => sku),
    column(fields.name, ({ name }) => name, WIDE),
    column(fields.category, ({ categoryId }) => names.get(categoryId) ?? null),
    column(fields.unit, ({ unit }) => unit),
    column(fields.price, ({ price }) => ({ decimal: price })),
    column(fields.barcode, ({ barcode }) => barcode),
    column(fields.orderMultiple, ({ orderMultiple }) => orderMultiple),
    column(fields.description, ({ description }) => description, WIDE),
    column(fields.archived, ({ archived }) => (archived ? 'yes' : 'no')),
    column(fields.externalId, ({ externalId }) => externalId),
  ];
  return { name: 'products', columns, rows };
}

/** Made from the list of links, which shows invite codes only to those who may hand them out. */
export async function outletTable(ctx: Context): Promise<Table<Link>> {
  const rows = await allOf(ctx, links, eq(links.supplierId, ctx.caller.orgId), (page) => listLinks(ctx, page));
  const fields = importFields.outlets;
  const columns: Column<Link>[] = [
    column(fields.name, ({ name }) => name, WIDE),
    column(fields.externalId, ({ externalId }) => externalId),
    column({ heading: 'Status' }, ({ status }) => status),
    column({ heading: 'Invite code' }, ({ inviteCode }) => inviteCode),
    column({ heading: 'Code expires' }, ({ inviteExpiresAt }) => inviteExpiresAt, 26),
    column({ heading: 'Claimed by' }, ({ outlet }) => outlet?.name ?? null, WIDE),
    column(fields.linkId, ({ id }) => id, WIDE),
  ];
  return { name: 'outlets', columns, rows: rows.reverse() };
}

type EntryRow = typeof ledgerEntries.$inferSelect & { link: { name: string; externalId: string | null } };

export async function ledgerTable(ctx: Context, { from, to }: LedgerExportQuery): Promise<Table<EntryRow>> {
  const { supplierId, postedOn, serial, linkId } = ledgerEntries;
  const currency = ctx.caller.organization.currency ?? '';
  const where = and(
    eq(supplierId, ctx.caller.orgId),
    from ? gte(postedOn, from) : undefined,
    to ? lte(postedOn, to) : undefined,
  );
  const rows = await allOf(ctx, ledgerEntries, where, (page) => {
    const select = ctx.db
      .select({ entry: ledgerEntries, link: { name: links.name, externalId: links.externalId } })
      .from(ledgerEntries)
      .innerJoin(links, eq(links.id, linkId));
    return paginate(select, page, {
      where,
      by: [postedOn, serial],
      key: ({ entry }) => [entry.postedOn, entry.serial],
      direction: 'asc',
      view: ({ entry, link }) => ({ ...entry, link }),
    });
  });
  const fields = importFields.ledger;
  const columns: Column<EntryRow>[] = [
    column(fields.postedAt, (entry) => entry.postedOn),
    column(fields.outlet, ({ link }) => link.name, WIDE),
    column(fields.linkExternalId, ({ link }) => link.externalId, 22),
    column(fields.kind, ({ kind }) => kind),
    column(fields.ref, ({ ref }) => ref),
    column(fields.amount, ({ amount }) => ({ decimal: respellAmount(amount, currency) })),
    column(fields.dueDate, ({ dueDate }) => dueDate),
    column(fields.invoiceRef, ({ invoiceRef }) => invoiceRef),
    column(fields.externalId, ({ externalId }) => externalId),
    column(fields.entryId, ({ id }) => id, WIDE),
    column(fields.reversesId, ({ reversesId }) => reversesId, WIDE),
    column(fields.linkId, (entry) => entry.linkId, WIDE),
  ];
  return { name: 'ledger', columns, rows };
}
