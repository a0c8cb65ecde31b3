import type { LinkStatus } from '@sro/domain/links/schemas';
import type { Offer } from '@sro/domain/programs/discounts';
import { perServer } from '../../platform/context';
import { together } from '../../platform/database/together';

interface Question {
  id: string | undefined;
  supplierId: string;
  outletId: string;
  productIds: string[];
  /** Programs that ended before this day are left out. */
  since: string;
}

export type ProductTerms = [
  id: string,
  sku: string,
  name: string,
  unit: string,
  price: string,
  multiple: number,
  archived: boolean,
];

/** All that placing an order needs to know. */
export interface Terms {
  /** Of an earlier request with the same id. */
  fingerprint: string | null;
  link: {
    status: LinkStatus;
    supplierName: string;
    outletName: string;
    outletAddress: string;
    currency: string;
    timeZone: string;
    minOrderTotal: string | null;
  } | null;
  /** Approved programs, each with only those of its products that the order holds. */
  offers: Offer[] | null;
  products: ProductTerms[] | null;
}

// Products are looked up one by one behind `limit 1`, which keeps the planner from scanning a whole catalogue.
const READ = `
  select
    (select fingerprint from receipts where id = asked.id) as fingerprint,
    (select json_build_object('status', l.status, 'supplierName', s.name, 'currency', s.currency, 'timeZone', s.time_zone,
       'minOrderTotal', s.min_order_total::text, 'outletName', o.name, 'outletAddress', o.address)
     from links l join organizations s on s.id = l.supplier_id join organizations o on o.id = l.outlet_id
     where l.outlet_id = asked.outlet_id and l.supplier_id = asked.supplier_id) as link,
    (select json_agg(json_build_object('id', g.id, 'title', g.title, 'status', g.status, 'start', g.start, 'end', g."end",
       'discountPct', g.discount_pct, 'productIds', array(select id from unnest(asked.product_ids) as id where id = any(g.product_ids)))
       order by g.id)
     from registrations r join programs g on g.id = r.program_id
     where r.outlet_id = asked.outlet_id and r.supplier_id = asked.supplier_id and r.status = 'approved'
       and g."end" >= asked.since) as offers,
    (select json_agg(json_build_array(p.id, p.sku, p.name, p.unit, p.price::text, p.order_multiple, p.archived))
     from unnest(asked.product_ids) as wanted (id), lateral (select * from products where id = wanted.id limit 1) as p
     where p.supplier_id = asked.supplier_id) as products
  from rows from (json_to_recordset($1) as (id uuid, "supplierId" uuid, "outletId" uuid, "productIds" uuid[], since date))
    with ordinality as asked (id, supplier_id, outlet_id, product_ids, since, place)
  order by place`;

/** The one read of placing an order. */
export const termsReader = perServer(({ pool }) =>
  together(async (questions: readonly Question[]) => {
    const { rows } = await pool.query<Terms>({
      name: 'read_order_terms',
      text: READ,
      values: [JSON.stringify(questions)],
    });
    return rows;
  }),
);
