import { required } from '../support/required';
import { suppliers } from './businesses';
import { drawBanner } from './drawPicture';
import { DAY, type Step } from './planOrders';
import type { SeededSupplier } from './seedSupplier';

const INVENTED = 'Invented for the demo.';
const packs = new Map(
  suppliers.flatMap(({ categories }) => Object.values(categories).flat()).map((pack) => [pack[0], pack]),
);

export function planPosts({ owner, products: [product] }: SeededSupplier, now: number): Step[] {
  const hours = {
    title: 'Order by noon for the next van',
    body: `Orders that reach ${owner.organization.name} by noon are confirmed the same day.\n\n${INVENTED}`,
  };
  async function launch(): Promise<unknown> {
    const [, , , shape, colour] = required(packs, product?.name);
    return owner.api.post('/posts', {
      title: `A new look for ${product?.name ?? 'our range'}`,
      body: `The new packs arrive next month, at the same price and with the same barcode.\n\n${INVENTED}`,
      imageUrl: await owner.api.upload('post', await drawBanner(shape, colour)),
    });
  }
  return [
    { at: now - 12 * DAY, run: () => owner.api.post('/posts', hours) },
    { at: now - 2 * DAY, run: launch },
  ];
}
