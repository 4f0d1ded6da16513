/** Resolves to 'ok', or to the `code` of the DomainError or Firebase error with which `promise` rejects. */
export async function getOutcome(promise: Promise<unknown>): Promise<string> {
  try {
    await promise;
    return 'ok';
  } catch (error) {
    if (error instanceof Error && 'code' in error) {
      return String(error.code);
    }
    throw error;
  }
}
