import { redactError } from './redactError';

const HERMES_FRAMES = [
  '    at saveChild (address at index.android.bundle:1:48211)',
  '    at apply (native)',
];

function buildError(message) {
  const error = new TypeError(message);
  error.stack = [`TypeError: ${message}`, ...HERMES_FRAMES].join('\n');
  return error;
}

test('keeps the type and the Hermes stack frames', () => {
  const redacted = redactError(buildError('김하린'));

  expect(redacted.stack).toBe(['TypeError', ...HERMES_FRAMES].join('\n'));
});

test('drops message lines that look like stack frames', () => {
  const redacted = redactError(buildError('note:\n    at 김하린 (home:1:2)'));

  expect(redacted.stack).toBe(['TypeError', ...HERMES_FRAMES].join('\n'));
});

test('drops the original message after `message` is reassigned', () => {
  const error = buildError('김하린\nparent@example.com');
  error.message = 'Request failed';

  expect(redactError(error).stack).toBe(
    ['TypeError', ...HERMES_FRAMES].join('\n'),
  );
});

test('replaces a name that is not an error type', () => {
  const error = Object.assign(new Error(), { name: 'Harin' });

  expect(redactError(error).name).toBe('Error');
});
