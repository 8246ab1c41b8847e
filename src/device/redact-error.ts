/**
 * Returns a copy of `error` with only its type and stack frames. A message can
 * quote any value, such as a coordinate or the text of a chat message.
 */
export function redactError(error: unknown): Error {
  if (!(error instanceof Error)) {
    return new Error(`Thrown value of type ${typeof error}`);
  }
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter(line => /^\s+at /.test(line));
  const redactedError = new Error(error.name);
  redactedError.name = error.name;
  redactedError.stack = [error.name, ...frames].join('\n');
  return redactedError;
}
