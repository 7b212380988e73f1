/** A failure that the operator can correct, so it is printed without a stack trace. */
export class OperationError extends Error {
  override readonly name = 'OperationError';
}
