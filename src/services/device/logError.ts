/** Screen Time tokens are base64 and longer than any identifier in an error message. */
const TOKEN_PATTERN = /[A-Za-z0-9+/]{64,}={0,2}/g;

/**
 * Writes to the console, which React Native forwards to the device's unified log. Only the error's
 * name and message are written, because its other properties can hold a token or joints.
 */
export function logError(operationName: string, error: unknown): void {
  const description =
    error instanceof Error ? `${error.name}: ${error.message}` : `thrown ${typeof error}`;
  // eslint-disable-next-line no-console
  console.error(`${operationName} failed: ${description.replace(TOKEN_PATTERN, '[redacted]')}`);
}
