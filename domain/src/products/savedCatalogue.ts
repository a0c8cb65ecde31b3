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

// A keystroke walks the whole list, and an array is several times quicker to walk than a lookup for each product.
const indexes = new WeakMap<Product[], string[]>();

function indexOf(products: Product[]): string[] {
  const index = indexes.get(products) ?? products.map((product) => foldedText(product).all);
  indexes.set(products, index);
  return index;
}

/** Gives the answers of `GET /catalogue` without the server. A blank filter lets everything through. */
export function findProducts(products: Product[], { q, categoryId }: { q: string; categoryId: string }): Product[] {
  const words = searchWords(q);
  const index = indexOf(products);
  return products.filter(
    (product, at) => (!categoryId || product.categoryId === categoryId) && matchesSearch(index[at] ?? '', words),
  );
}
