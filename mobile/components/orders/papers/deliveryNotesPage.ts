import { latestQty } from '@sro/domain/orders/lowerQuantities';
import { hasGoods } from '@sro/domain/orders/pickList';
import type { Order } from '@sro/domain/orders/schemas';
import { i18n } from '@/constants/translations/i18n';
import { formatDate, formatMoney, formatNumber } from '@/utils/format';
import { printable, productColumns, table } from './layout';
import { markup, type Markup } from './markup';

const fact = (label: string, value: string | null): Markup =>
  markup`<p>${value ? markup`<small>${label}</small>${value}` : null}</p>`;

function deliveryNote(order: Order): Markup {
  const money = (amount: string): string => formatMoney(amount, order.currency);
  const sum = (label: string, amount: string): Markup => markup`<p class="figure">${label} <b>${money(amount)}</b></p>`;
  const lines = table(order.lines, [
    ...productColumns(),
    { heading: i18n.t('papers.columns.ordered'), isFigure: true, cell: ({ qty }) => formatNumber(qty) },
    {
      heading: i18n.t('papers.columns.qty'),
      isFigure: true,
      cell: (line) => markup`<b>${formatNumber(latestQty(line))}</b>`,
    },
    { heading: i18n.t('papers.columns.price'), isFigure: true, cell: ({ unitPrice }) => money(unitPrice) },
    { heading: i18n.t('papers.columns.amount'), isFigure: true, cell: ({ lineTotal }) => money(lineTotal) },
  ]);
  const discount = [
    sum(i18n.t('orders.detail.subtotal'), order.subtotal),
    sum(i18n.t('orders.detail.discount'), `-${order.discount}`),
  ];
  const blanks = (['receivedBy', 'date', 'signature'] as const).map(
    (blank) => markup`<p>${i18n.t(`papers.deliveryNotes.${blank}`)}</p>`,
  );

  return markup`<h1>${i18n.t('papers.deliveryNotes.heading', { number: order.number })}</h1>
    <div class="across">
      ${fact(i18n.t('papers.deliveryNotes.from'), order.supplierName)}
      ${fact(i18n.t('papers.deliveryNotes.to'), `${order.outletName}\n${order.outletAddress}`)}
    </div>
    <div class="across">
      ${fact(i18n.t('orders.detail.placed'), formatDate(order.orderDate))}
      ${fact(i18n.t('orders.detail.requestedDate'), order.requestedDate && formatDate(order.requestedDate))}
    </div>
    ${fact(i18n.t('orders.detail.note'), order.note)}
    ${lines}
    ${Number(order.discount) > 0 && discount}
    ${sum(i18n.t('orders.detail.total'), order.total)}
    <footer class="across">${blanks}</footer>`;
}

export function deliveryNotesPage(orders: Order[]): string {
  return printable(i18n.t('papers.deliveryNotes.title'), orders.filter(hasGoods).map(deliveryNote));
}
