/** A configuration or usage error that an entry point prints as one line, without a stack trace. */
export class StartupError extends Error {
  override name = 'StartupError';
}
