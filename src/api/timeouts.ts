/** For calls in which the server checks uploaded files or sends an e-mail. */
export const TRANSFER_TIMEOUT_MS = 120_000;
