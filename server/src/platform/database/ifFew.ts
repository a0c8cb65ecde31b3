const FEW = 50;

/**
 * A select's rows, or undefined where there are many. Given the few records that a search word matches, the planner
 * goes straight to them. For a common word it does better to go down the list, where it soon fills a page.
 */
export async function ifFew<Row>(select: { limit(rows: number): PromiseLike<Row[]> }): Promise<Row[] | undefined> {
  const rows = await select.limit(FEW + 1);
  return rows.length > FEW ? undefined : rows;
}
