export interface Repeater {
  /** Waits for a run that is under way. */
  stop(): Promise<void>;
}

/** Runs a job again and again with a pause between runs. A failure is reported, and the next run goes ahead. */
export function repeat(
  pauseMs: number,
  job: () => Promise<unknown>,
  onError: (error: unknown) => void,
  firstPauseMs = pauseMs,
): Repeater {
  let running: Promise<unknown> = Promise.resolve();
  let stopped = false;
  let timer = setTimeout(run, firstPauseMs);
  function run(): void {
    running = job()
      .catch(onError)
      .then(() => stopped || (timer = setTimeout(run, pauseMs)));
  }
  return {
    async stop() {
      stopped = true;
      clearTimeout(timer);
      await running;
    },
  };
}
