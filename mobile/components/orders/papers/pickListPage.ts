import { hasGoods, pickList } from '@sro/domain/orders/pickList';
import type { Order } from '@sro/domain/orders/schemas';
import { i18n } from '@/constants/translations/i18n';
import { formatDateTime, formatNumber } from '@/utils/format';
import { printable, productColumns, table } from './layout';
import { markup } from './markup';

const numbersOf = (orders: Order[]): string => orders.map(({ number }) => number).join(', ');

const shareText = ({ number, qty }: { number: string; qty: number }): string => `${number}:\u00a0${formatNumber(qty)}`;

export function pickListPage(orders: Order[]): string {
  const title = i18n.t('papers.pickList.title');
  const picked = orders.filter(hasGoods);
  const leftOut = orders.filter((order) => !hasGoods(order));
  const picks = table(
    pickList(orders),
    [
      ...productColumns(),
      { heading: i18n.t('papers.columns.qty'), isFigure: true, cell: ({ qty }) => markup`<b>${formatNumber(qty)}</b>` },
      { heading: i18n.t('papers.pickList.picked'), isFigure: true, cell: () => '☐' },
    ],
    ({ shares }) => i18n.t('papers.pickList.shares', { shares: shares.map(shareText).join(' · ') }),
  );
  return printable(title, [
    markup`<h1>${title}</h1>
      <p><small>${formatDateTime(new Date().toISOString())}</small></p>
      ${leftOut.length > 0 && markup`<p>${i18n.t('papers.pickList.leftOut', { numbers: numbersOf(leftOut) })}</p>`}
      ${picks}
      <p><small>${i18n.t('papers.pickList.orders', { count: picked.length, numbers: numbersOf(picked) })}</small></p>`,
  ]);
}
