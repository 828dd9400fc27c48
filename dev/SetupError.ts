/** A problem of the machine's set-up. The message is one sentence that says what to do. */
export class SetupError extends Error {
  override name = 'SetupError';
}
