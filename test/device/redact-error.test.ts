import { redactError } from '../../src/device/redact-error';

it('removes the message from the error and its stack', () => {
  const { message, stack } = redactError(
    new TypeError('Meet me\n    at 50.7753, 6.0839'),
  );

  expect(`${message}\n${stack}`).not.toMatch(/Meet me|50\.7753/);
});

it('keeps the type and the stack frames', () => {
  const { stack } = redactError(new TypeError('private'));

  expect(stack).toMatch(/^TypeError\n\s+at .*redact-error\.test/);
});

it('reports only the type of a thrown value that is not an error', () => {
  expect(redactError({ lat: 50.7753 }).message).toBe(
    'Thrown value of type object',
  );
});
