const ERROR_NAME_PATTERN = /^[A-Za-z]*Error$/;
const STACK_FRAME_PATTERN = /^\s+at .+(:\d+:\d+|\(native)\)?$/;

function extractStackFrames({ stack = '', message }: Error): string[] {
  // The stack starts with the message, whose own lines can look like frames.
  const messageIndex = stack.indexOf(`: ${message}\n`);
  const framesIndex =
    messageIndex === -1 ? 0 : messageIndex + `: ${message}`.length;
  return stack
    .slice(framesIndex)
    .split('\n')
    .slice(1)
    .filter(line => STACK_FRAME_PATTERN.test(line));
}

/** Returns a new error that has only the type name and the stack frames of `thrown`. */
export function redactError(thrown: unknown): Error {
  const error = thrown instanceof Error ? thrown : new Error();
  const name = ERROR_NAME_PATTERN.test(error.name) ? error.name : 'Error';
  const redacted = new Error(name);
  redacted.name = name;
  redacted.stack = [name, ...extractStackFrames(error)].join('\n');
  return redacted;
}
