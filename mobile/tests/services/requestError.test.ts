import { getAccessibleData, RequestError } from '../../services/requestError';

it.each([
  [null, 'NETWORK_ERROR'],
  [429, 'RATE_LIMITED'],
  [500, 'INTERNAL_ERROR'],
])('keeps cached data after status %s with code %s', (status, code) => {
  expect(getAccessibleData({ data: 'cached', error: new RequestError(status, code) })).toBe('cached');
});

it('withholds cached data after a refusal', () => {
  expect(getAccessibleData({ data: 'cached', error: new RequestError(403, 'FORBIDDEN') })).toBeUndefined();
});
