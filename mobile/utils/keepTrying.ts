const FIRST_DELAY_MS = 1000;
const LONGEST_DELAY_MS = 15_000;

/** Repeats a task, ever less often, until the returned function is called. No network event says that a server is back. */
export function keepTrying(task: () => Promise<unknown>): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;

  function tryAfter(delay: number): void {
    if (stopped) return;
    timer = setTimeout(() => void task().then(() => tryAfter(Math.min(delay * 2, LONGEST_DELAY_MS))), delay);
  }
  tryAfter(FIRST_DELAY_MS);

  return () => {
    stopped = true;
    clearTimeout(timer);
  };
}
