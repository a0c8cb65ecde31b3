import DataLoader from 'dataloader';

/**
 * Serves the calls made in one turn of the event loop with one statement. Nothing is kept between turns, so each
 * answer is as fresh as a statement of its own. `run` answers in the order of its inputs.
 */
export function together<Input, Output>(
  run: (inputs: readonly Input[]) => Promise<(Output | Error)[]>,
): (input: Input) => Promise<Output> {
  const loader = new DataLoader(run, {
    cache: false,
    maxBatchSize: 32,
    batchScheduleFn: (send) => void setImmediate(send),
  });
  return (input) => loader.load(input);
}
