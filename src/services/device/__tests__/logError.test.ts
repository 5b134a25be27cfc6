import poseFrame from '../../../../test/fixtures/poseFrame.json';
import { logError } from '../logError';

const token = Buffer.from(JSON.stringify([{ app: { data: 'x'.repeat(128) } }])).toString('base64');

it.each([
  ['the name and message of an error', new RangeError('Disk full'), 'RangeError: Disk full'],
  ['no token', new Error(`Invalid token ${token}.`), 'Error: Invalid token [redacted].'],
  ['no cause', new Error('Invalid frame', { cause: poseFrame }), 'Error: Invalid frame'],
  ['only the type of a thrown value', poseFrame, 'thrown object'],
])('logs %s', (_description, error, expectedText) => {
  const consoleError = jest.spyOn(console, 'error').mockImplementationOnce(() => {});

  logError('applyLock', error);

  expect(consoleError).toHaveBeenCalledWith(`applyLock failed: ${expectedText}`);
  // The global setup fails a test that leaves a console error.
  consoleError.mockClear();
});
