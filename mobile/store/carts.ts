import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Problem } from '@sro/domain/errors';
import { parseAmount } from '@sro/domain/money';
import type { Requote } from '@sro/domain/orders/schemas';
import type { Product } from '@sro/domain/products/schemas';

/** A product as the buyer last saw it, so that a cart reads and adds up without the server. */
export interface CartLine extends Pick<Product, 'name' | 'unit' | 'orderMultiple' | 'archived'> {
  productId: string;
  unitPrice: string;
  /** The price that the line had before the supplier changed it. */
  previousPrice?: string;
  qty: number;
}

export interface Cart {
  lines: CartLine[];
  note: string;
  requestedDate: string | null;
  /** The total that the server last refused. */
  previousTotal?: string;
  /** The server's percentages, by product, from that refusal. They win over the phone's, whose clock may be wrong. */
  quotedDiscounts?: Record<string, number | null>;
  /** The id under which this very content was sent, with no answer yet. Sending it again makes one order. */
  orderId?: string;
  /** The total that went with that id, which a second try must repeat. */
  sentTotal?: string;
}

interface CartsState {
  /** Whose catalogue the buyer had open last. */
  supplierId: string | null;
  bySupplier: Record<string, Cart>;
}

type CartAction<Fields = unknown> = PayloadAction<{ supplierId: string } & Fields>;

const emptyCart: Cart = { lines: [], note: '', requestedDate: null };
const initialState: CartsState = { supplierId: null, bySupplier: {} };

/** Other content is another order, so it gives up the id. */
function revise(state: CartsState, supplierId: string, change: (cart: Cart) => Partial<Cart>): void {
  const { lines, note, requestedDate } = state.bySupplier[supplierId] ?? emptyCart;
  const content = { lines, note, requestedDate };
  state.bySupplier[supplierId] = { ...content, ...change(content) };
}

export function cartLineOf(product: Product, qty: number): CartLine {
  const { id: productId, name, unit, price: unitPrice, orderMultiple, archived } = product;
  return { productId, name, unit, unitPrice, orderMultiple, archived, qty };
}

export function withLine(cart: Cart, line: CartLine): CartLine[] {
  const isOther = ({ productId }: CartLine): boolean => productId !== line.productId;
  if (line.qty === 0) return cart.lines.filter(isOther);
  return cart.lines.every(isOther) ? [...cart.lines, line] : cart.lines.map((old) => (isOther(old) ? old : line));
}

function requoteLines(lines: CartLine[], requote: Requote): CartLine[] {
  const prices = new Map(requote.lines.map((line) => [line.productId, line.unitPrice]));
  const archived = new Set(requote.archivedProductIds);
  return lines.map((line) => {
    if (archived.has(line.productId)) return { ...line, archived: true };
    const unitPrice = prices.get(line.productId) ?? line.unitPrice;
    const isSame = parseAmount(unitPrice) === parseAmount(line.unitPrice);
    return isSame ? line : { ...line, unitPrice, previousPrice: line.unitPrice };
  });
}

export function isRequote(problem: Problem): problem is Problem & Requote {
  return problem.code === 'price-changed' || problem.code === 'product-archived';
}

/** What a refusal for changed prices or products does to a cart. */
export function requoted(cart: Cart, requote: Requote, previousTotal: string): Partial<Cart> {
  const quotedDiscounts = Object.fromEntries(requote.lines.map((line) => [line.productId, line.discountPct]));
  return { lines: requoteLines(cart.lines, requote), previousTotal, quotedDiscounts };
}

function joined(earlier: Cart, later: Cart): Cart {
  const lines = new Map(earlier.lines.map((line) => [line.productId, line]));
  for (const line of later.lines) {
    lines.set(line.productId, { ...line, qty: line.qty + (lines.get(line.productId)?.qty ?? 0) });
  }
  const note = [earlier.note, later.note].filter(Boolean).join('\n');
  return { lines: [...lines.values()], note, requestedDate: later.requestedDate ?? earlier.requestedDate };
}

export const carts = createSlice({
  name: 'carts',
  initialState,
  reducers: {
    supplierChosen(state, { payload }: PayloadAction<string>) {
      state.supplierId = payload;
    },
    /** A quantity of zero takes the line out. */
    lineSet(state, { payload }: CartAction<{ line: CartLine }>) {
      revise(state, payload.supplierId, (cart) => ({ lines: withLine(cart, payload.line) }));
    },
    linesReplaced(state, { payload }: CartAction<{ lines: CartLine[] }>) {
      revise(state, payload.supplierId, () => ({ lines: payload.lines }));
    },
    detailsChanged(state, { payload }: CartAction<Partial<Pick<Cart, 'note' | 'requestedDate'>>>) {
      const { supplierId, ...details } = payload;
      revise(state, supplierId, () => details);
    },
    cartEmptied(state, { payload }: CartAction) {
      delete state.bySupplier[payload.supplierId];
    },
    orderSent(state, { payload }: CartAction<{ orderId: string; sentTotal: string }>) {
      const cart = state.bySupplier[payload.supplierId];
      if (cart) Object.assign(cart, { orderId: payload.orderId, sentTotal: payload.sentTotal });
    },
    /** A cart that was edited after it was sent is the start of another order, and stays. */
    orderPlaced(state, { payload }: CartAction<{ orderId: string }>) {
      if (state.bySupplier[payload.supplierId]?.orderId === payload.orderId)
        delete state.bySupplier[payload.supplierId];
    },
    /** An order comes back from the outbox, and joins whatever the cart has gathered since. */
    orderReturned(
      state,
      { payload: { supplierId, orderId, cart: returned } }: CartAction<{ orderId: string; cart: Cart }>,
    ) {
      const neverLeft = state.bySupplier[supplierId]?.orderId === orderId;
      revise(state, supplierId, (cart) => (neverLeft ? cart : joined(returned, cart)));
    },
    orderRequoted(state, { payload }: CartAction<{ requote: Requote; previousTotal: string }>) {
      const { supplierId, requote, previousTotal } = payload;
      revise(state, supplierId, (cart) => requoted(cart, requote, previousTotal));
    },
    /** `multiples` has the order multiples, by product, that the refusal named. */
    orderRefused(state, { payload }: CartAction<{ multiples: Record<string, number> }>) {
      revise(state, payload.supplierId, (cart) => ({
        lines: cart.lines.map((line) => ({
          ...line,
          orderMultiple: payload.multiples[line.productId] ?? line.orderMultiple,
        })),
      }));
    },
  },
});

export const cartActions = carts.actions;

export function selectCart(state: { carts: CartsState }, supplierId: string): Cart {
  return state.carts.bySupplier[supplierId] ?? emptyCart;
}

export function selectQuantity(state: { carts: CartsState }, { id, supplierId }: Product): number {
  return selectCart(state, supplierId).lines.find((line) => line.productId === id && !line.archived)?.qty ?? 0;
}

/** What an order would hold: a line that is no longer sold stays in view, and is left out. */
export function orderableLines(cart: Cart): CartLine[] {
  return cart.lines.filter((line) => !line.archived);
}
