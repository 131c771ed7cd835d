export type Enqueue = <Result>(job: () => Promise<Result>) => Promise<Result>;

/** Runs jobs one after another, whether or not the one before failed. */
export function createQueue(): Enqueue {
  let last: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = last.then(job);
    last = result.catch(() => null);
    return result;
  };
}
