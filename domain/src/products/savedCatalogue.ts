import { matchesSearch, searchText, searchWords } from '../search';
import type { Product } from './schemas';

// Folding text is the slow part, and most products are the same objects from one refresh to the next.
const folded = new WeakMap<Product, { name: string; all: string }>();

function foldedText(product: Product): { name: string; all: string } {
  let text = folded.get(product);
  if (!text) {
    text = { name: searchText(product.name), all: searchText(product.name, product.sku, product.barcode) };
    folded.set(product, text);
  }
  return text;
}

function byName(one: Product, other: Product): number {
  const [left, right] = [foldedText(one).name, foldedText(other).name];
  if (left === right) return one.id < other.id ? -1 : 1;
  return left < right ? -1 : 1;
}

/** A saved catalogue after some changes, oldest first: what is on sale now, by name. */
export function applyChanges(saved: Product[], changes: Product[]): Product[] {
  if (changes.length === 0) return saved;
  const latest = new Map([...saved, ...changes].map((product) => [product.id, product]));
  return [...latest.values()].filter((product) => !product.archived).sort(byName);
}

/** Gives the answers of `GET /catalogue` without the server. A blank filter lets everything through. */
export function findProducts(products: Product[], { q, categoryId }: { q: string; categoryId: string }): Product[] {
  const words = searchWords(q);
  return products.filter(
    (product) => (!categoryId || product.categoryId === categoryId) && matchesSearch(foldedText(product).all, words),
  );
}
