import type { Readings } from './amountReader';

/**
 * Which of two ways a file writes its values in, such as with a decimal point or a decimal comma. It is what the person
 * said, or else what all the file's plain values show. Note every value first, and then read them.
 */
export class Convention<Way extends string> {
  private readonly shown = new Set<Way>();
  private firstDoubt?: { row: number; value: string };

  constructor(
    private readonly ways: readonly [Way, Way],
    private readonly readingsOf: (text: string) => Readings<Way>,
    private readonly given?: Way,
  ) {}

  note(text: string, row: number): void {
    const [first, second] = this.ways;
    const { [first]: one, [second]: other } = this.readingsOf(text);
    if (one === other) return;
    if (one && other) this.firstDoubt ??= { row, value: text };
    else this.shown.add(one ? first : second);
  }

  /** The first value that can be read in two ways, where nothing settles it. */
  get doubt(): { row: number; value: string } | undefined {
    return this.given || this.shown.size === 1 ? undefined : this.firstDoubt;
  }

  read(text: string): string | undefined {
    const readings = this.readingsOf(text);
    if (this.given) return readings[this.given];
    const [way = this.ways[0], rival = this.ways[1]] = this.shown;
    return readings[way] ?? readings[rival];
  }
}
