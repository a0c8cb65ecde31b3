/**
 * What each invoice owes, by its place in the order of due dates. Sums and maxima are kept in a binary tree, so that
 * a payment does not have to walk past every open invoice.
 */
export class OwedTree {
  private readonly leaves: number;
  private readonly sums: bigint[];
  private readonly maxima: bigint[];

  constructor(places: number) {
    this.leaves = 2 ** Math.ceil(Math.log2(Math.max(places, 1)));
    this.sums = new Array<bigint>(2 * this.leaves).fill(0n);
    this.maxima = [...this.sums];
  }

  set(place: number, owed: bigint): void {
    let node = this.leaves + place;
    this.sums[node] = this.maxima[node] = owed;
    for (node >>= 1; node > 0; node >>= 1) {
      const [left, right] = [this.maximum(2 * node), this.maximum(2 * node + 1)];
      this.maxima[node] = left > right ? left : right;
      this.sums[node] = this.sum(2 * node) + this.sum(2 * node + 1);
    }
  }

  /** The first place that owes this much or more, or -1. */
  firstOwing(amount: bigint): number {
    if (this.maximum(1) < amount) return -1;
    let node = 1;
    while (node < this.leaves) node = this.maximum(2 * node) >= amount ? 2 * node : 2 * node + 1;
    return node - this.leaves;
  }

  /** The place that would be left part-paid if this much were paid from the first place on, or -1. */
  leftPartPaid(amount: bigint): number {
    let node = 1;
    let rest = amount;
    while (node < this.leaves) {
      node *= 2;
      if (this.sum(node) < rest) rest -= this.sum(node++);
    }
    return rest < this.sum(node) ? node - this.leaves : -1;
  }

  private sum(node: number): bigint {
    return this.sums[node] ?? 0n;
  }

  private maximum(node: number): bigint {
    return this.maxima[node] ?? 0n;
  }
}
