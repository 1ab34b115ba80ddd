import { getErrorMessage } from '@/api';

function createError(code: string, details = {}) {
  return { status: 400, data: { code, message: 'text for developers', details } };
}

test.each([
  [createError('vehicle_limit_reached', { vehicleLimit: 1 }), 'Your plan includes 1 vehicle.'],
  [createError('vehicle_limit_reached', { vehicleLimit: 3 }), 'Your plan includes 3 vehicles.'],
  [
    createError('rate_limited', { retryAfterSeconds: 61 }),
    'Too many attempts. Try again in 2 minutes.',
  ],
  [createError('code_of_a_newer_server'), 'Something went wrong. Try again.'],
  [{ status: 502, data: '<html>Bad Gateway</html>' }, 'Something went wrong. Try again.'],
  [{ status: 'TIMEOUT_ERROR' }, 'Can’t reach Kerbnote. Check your connection and try again.'],
])('getErrorMessage describes %j', (error, expectedMessage) => {
  expect(getErrorMessage(error)).toBe(expectedMessage);
});
