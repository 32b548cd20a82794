/**
 * Runs `action` again and again, failing its first SQL statement, then its second, and so on until
 * it succeeds. `checkAfterFailure` runs after each failure. Returns the number of failures.
 */
export async function failEachStatement(phone, action, checkAfterFailure) {
  for (let failingIndex = 0; ; failingIndex++) {
    let statementIndex = 0;
    phone.simulator.disk.onStatement = () => {
      if (statementIndex++ === failingIndex) throw new Error('injected failure');
    };
    const [{ status }] = await Promise.allSettled([action()]);
    phone.simulator.disk.onStatement = () => {};

    if (status === 'fulfilled') return failingIndex;
    if (statementIndex <= failingIndex)
      throw new Error(`action failed with no injected fault at index ${failingIndex}.`);
    await checkAfterFailure();
  }
}
