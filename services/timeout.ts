export const REQUEST_TIMEOUT_MS = 10_000;

/** Rejects after `REQUEST_TIMEOUT_MS`. `operation` is not cancelled, and can still complete. */
export async function withTimeout<Result>(operation: Promise<Result>): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    const error = new Error(`No response within timeoutMs=${REQUEST_TIMEOUT_MS}`);
    timer = setTimeout(() => reject(error), REQUEST_TIMEOUT_MS);
  });
  try {
    return await Promise.race([operation, timeout]);
  } finally {
    clearTimeout(timer);
  }
}
