import { limits } from '../limits';

/** Rounds a quantity up to a product's order multiple, or down where that would pass the limit. */
export function fitQuantity(qty: number, orderMultiple: number): number {
  return Math.min(Math.ceil(qty / orderMultiple), Math.floor(limits.orderQty / orderMultiple)) * orderMultiple;
}
