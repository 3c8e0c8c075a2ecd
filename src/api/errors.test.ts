import {AxiosError} from 'axios';

import {getErrorMessage} from './errors';

function createResponseError(status: number, data: unknown) {
  return new AxiosError('Request failed', undefined, undefined, undefined, {status, data});
}

test('a refusal shows the message of the server', () => {
  const error = createResponseError(422, {code: 'invalid', message: 'Choose a later date.'});

  expect(getErrorMessage(error)).toBe('Choose a later date.');
});

test('the error page of a proxy is never shown', () => {
  const error = createResponseError(502, '<html>Bad Gateway</html>');

  expect(getErrorMessage(error)).toBe('Something went wrong. Please try again.');
});

test('a timeout asks the user to check the connection', () => {
  const error = new AxiosError('timeout of 10000ms exceeded', AxiosError.ECONNABORTED);

  expect(getErrorMessage(error)).toBe(
    'We can’t reach Waywell. Check your connection and try again.',
  );
});
