export const importKinds = ['products', 'outlets', 'ledger'] as const;
export type ImportKind = (typeof importKinds)[number];

export interface FieldSpec {
  /** As our exports write it. */
  heading: string;
  /** Other headings that mean this field, parted by commas. */
  aliases?: string;
  /** Text unless given. */
  type?: 'amount' | 'date' | 'whole' | 'flag' | 'barcode';
  /** An empty cell leaves the field alone, unless this gives the value that it stands for. */
  blank?: '' | null;
}

const BACK_OFFICE_ID = { heading: 'Back-office id', aliases: 'erp id' };
const CUSTOMER_CODE =
  'customer code, customer id, customer no, customer number, outlet code, account no, account code, código de cliente, mã khách hàng';
const CUSTOMER_NAME =
  'outlet, customer, customer name, shop, shop name, store, store name, cliente, khách hàng, tên khách hàng';

/** The fields that a file of each kind can hold, in the order of its export. */
export const importFields = {
  products: {
    sku: {
      heading: 'SKU',
      aliases: 'code, item code, product code, item no, item number, article no, código, mã hàng, mã sản phẩm',
      blank: '',
    },
    name: {
      heading: 'Name',
      aliases: 'product, product name, item name, nombre, producto, tên hàng, tên sản phẩm',
      blank: '',
    },
    category: {
      heading: 'Category',
      aliases: 'category name, product group, categoría, nhóm hàng, danh mục',
      blank: null,
    },
    unit: { heading: 'Unit', aliases: 'uom, unit of measure, unidad, đơn vị, đơn vị tính, đvt' },
    price: {
      heading: 'Price',
      aliases: 'unit price, sale price, selling price, precio, giá, giá bán, đơn giá',
      type: 'amount',
      blank: '',
    },
    barcode: { heading: 'Barcode', aliases: 'ean, upc, gtin, código de barras, mã vạch', type: 'barcode', blank: null },
    orderMultiple: { heading: 'Order multiple', aliases: 'multiple', type: 'whole' },
    description: { heading: 'Description', aliases: 'descripción, mô tả', blank: '' },
    archived: { heading: 'Archived', aliases: 'discontinued', type: 'flag' },
    externalId: BACK_OFFICE_ID,
  },
  outlets: {
    name: { heading: 'Name', aliases: `outlet name, nombre, ${CUSTOMER_NAME}`, blank: '' },
    externalId: { ...BACK_OFFICE_ID, aliases: `erp id, id, code, ${CUSTOMER_CODE}` },
    linkId: { heading: 'Link id' },
  },
  ledger: {
    postedAt: { heading: 'Date', aliases: 'posted, posted on, posting date, invoice date, fecha, ngày', type: 'date' },
    outlet: { heading: 'Outlet name', aliases: CUSTOMER_NAME },
    linkExternalId: { heading: 'Outlet back-office id', aliases: CUSTOMER_CODE },
    kind: { heading: 'Kind', aliases: 'type, entry type, tipo, loại', blank: '' },
    ref: { heading: 'Reference', aliases: 'document no, document number, referencia, số chứng từ', blank: '' },
    amount: { heading: 'Amount', aliases: 'importe, monto, số tiền', type: 'amount', blank: '' },
    dueDate: { heading: 'Due date', aliases: 'due, due on, vencimiento, hạn thanh toán', type: 'date' },
    invoiceRef: { heading: 'Pays invoice', aliases: 'invoice reference, applies to' },
    externalId: BACK_OFFICE_ID,
    entryId: { heading: 'Entry id' },
    reversesId: { heading: 'Reverses entry id' },
    linkId: { heading: 'Link id' },
  },
} as const satisfies Record<ImportKind, Record<string, FieldSpec>>;

export type ImportField<Kind extends ImportKind = ImportKind> = {
  [K in Kind]: keyof (typeof importFields)[K] & string;
}[Kind];

/** A file needs a column for one field of each group. */
export const neededFields: { [Kind in ImportKind]: ImportField<Kind>[][] } = {
  products: [['sku', 'externalId']],
  outlets: [['name']],
  ledger: [['linkExternalId', 'outlet', 'linkId'], ['kind'], ['ref'], ['amount']],
};

export const fieldsOf = (kind: ImportKind): [ImportField, FieldSpec][] =>
  Object.entries(importFields[kind]) as [ImportField, FieldSpec][];
