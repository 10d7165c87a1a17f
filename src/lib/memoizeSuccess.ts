/** Shares one call of `load` between all callers. After a rejection, the next caller tries again. */
export function memoizeSuccess<Result>(load: () => Promise<Result>): () => Promise<Result> {
  let result: Promise<Result> | null = null;
  return () =>
    (result ??= load().catch((error: unknown) => {
      result = null;
      throw error;
    }));
}
