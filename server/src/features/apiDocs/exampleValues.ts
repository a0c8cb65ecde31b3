import { v5 } from 'uuid';

// The examples tell one invented story: Harbour Foods sells jasmine rice to Corner Market.

export type Values = Record<string, unknown>;

/** One record has one id wherever it is named. */
export const exampleIdOf = (noun: string): string => v5(noun, v5.URL);

export const exampleTime = '2026-03-09T08:15:00.000Z';
export const exampleImage = `/uploads/${exampleIdOf('Upload')}`;
export const exampleDelivery = '2026-03-10T14:30:00.000Z';

const people = {
  name: 'Maya Chen',
  byName: 'Maya Chen',
  identifier: 'maya@example.com',
  country: null,
  password: 'plum orchard lantern',
  currentPassword: 'blue kettle morning',
  accessToken: 'eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiJleGFtcGxlIn0.c2lnbmF0dXJl',
  refreshToken: 'an-example-refresh-token',
  token: 'an-example-invitation-token',
  supplierName: 'Harbour Foods',
  outletName: 'Corner Market',
  address: '18 Mill Street',
  outletAddress: '18 Mill Street',
  timeZone: 'America/Chicago',
  currency: 'USD',
  minOrderTotal: '50.00',
  logoUrl: null,
};

const trade = {
  sku: 'RICE-5KG',
  unit: 'bag',
  qty: 10,
  subtotal: '125.00',
  discount: '12.50',
  total: '112.50',
  discountPct: 10,
  lineCount: 1,
  externalId: 'C-104',
  linkExternalId: 'C-104',
  balance: '112.50',
  overdue: '0.00',
  programTitle: 'Rice month',
  rewardText: null,
  start: '2026-03-01',
  end: '2026-03-31',
};

const stock = {
  qtyOnHand: 6,
  latestStock: 6,
  deliveredBetween: 10,
  daysBetween: 7,
  consumption: 14,
  dailyConsumption: 2,
  coverageDays: 3,
  lowestCoverageDays: 3,
  noCoverageReason: null,
  orders: 4,
  sellIn: 40,
  ordersPer30Days: 4,
  unitsPer30Days: 40,
  from: '2026-02-08',
  countIntervalDays: 7,
  coverDays: 14,
  lowCoverDays: 7,
  countState: 'current',
  dueOn: '2026-03-16',
  request: null,
  previousCount: {
    reportId: exampleIdOf('EarlierReport'),
    qty: 10,
    countedAt: '2026-03-02T08:15:00.000Z',
    countedOn: '2026-03-02',
  },
  countedProducts: 12,
  lowCover: 1,
  outOfStock: 0,
  waitingReviews: 1,
  reports: 2,
  compliantReports: 2,
  nonCompliantReports: 0,
  photoUrls: [exampleImage],
  rules: 'Keep three facings of rice at eye level.',
};

/** By the field's name, for every record that gives no value of its own. */
export const commonValues: Values = {
  ...people,
  ...trade,
  ...stock,
  version: 1,
  nextCursor: null,
  imageUrl: null,
  reason: null,
  detail: null,
  channel: `issue:${exampleIdOf('Issue')}`,
  timetoken: 1,
  upTo: 5120,
  file: 'The bytes of the file',
  created: 1,
  updated: 0,
  unchanged: 0,
  failed: 0,
};

/** Where a call changes its record, the values that it sends and that its answer then shows. */
export const valuesByCall: Record<string, Values> = {
  'PATCH /orders/:id/status': { status: 'confirmed', nextStatuses: ['shipping'], confirmedQty: 10, version: 2 },
  'PATCH /orders/:id': { externalId: 'SO-5512', version: 2 },
  'POST /orders/status/batch': {
    status: 'confirmed',
    externalId: 'SO-5512',
    outcome: 'updated',
    created: 0,
    updated: 1,
  },
  'POST /orders/:id/call-off': { status: 'cancelled', nextStatuses: [], reason: 'The shop has closed.', version: 3 },
  'POST /links/redeem': { status: 'active', externalId: null },
  'PATCH /links/:id': { status: 'ended', version: 3 },
  'PATCH /products/:id': { price: '12.90', version: 2 },
  'PATCH /programs/:id': { end: '2026-04-15', version: 2 },
  'PATCH /registrations/:id': { status: 'approved', version: 2 },
  'PATCH /surveys/:id': { status: 'closed', version: 2 },
  'PATCH /issues/:id': { status: 'closed', closedAt: exampleDelivery, version: 2 },
  'PATCH /webhooks/:id': { paused: true, version: 2 },
  'PATCH /stock-reports/:id/review': {
    displayStatus: 'compliant',
    verdicts: [{ displayStatus: 'compliant', reason: null, byName: people.byName, at: exampleDelivery }],
    version: 2,
  },
  'POST /webhooks/:id/test': { type: 'webhook.test', body: '{"type":"webhook.test", …}' },
  ...Object.fromEntries(
    ['POST /links', 'POST /links/:id/code', 'POST /links/:id/release'].map((call) => [
      call,
      {
        status: 'pending',
        outletId: null,
        outlet: null,
        inviteCode: 'K7QM42XWDR',
        inviteExpiresAt: '2026-04-08T08:15:00.000Z',
      },
    ]),
  ),
};

/** What fills the texts of the refusals. */
export const exampleParams = {
  cause: 'Body is not valid JSON',
  fields: 'price',
  limit: 20,
  minimum: people.minOrderTotal,
  missing: '12.50',
  names: 'Jasmine rice 5 kg',
  number: '1042',
  ref: 'INV-1207',
  row: 2,
  scope: 'orders:write',
  seconds: 30,
  total: trade.total,
  value: '12.500',
};
