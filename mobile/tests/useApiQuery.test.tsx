import { act, renderHook } from '@testing-library/react-native';
import { useNavigation } from 'expo-router';

import { useApiQuery } from '../hooks/useApiQuery';
import { createWrapper } from './support/createWrapper';

jest.mock('expo-router', () => ({ useNavigation: jest.fn() }));

/** Mounts a query on a fake screen, and runs the requests that this starts. */
async function renderQuery({ isFocused = true, ...options } = {}) {
  const navigation = { isFocused: jest.fn(() => isFocused), addListener: jest.fn() };
  useNavigation.mockReturnValue(navigation);
  const queryFn = jest.fn().mockResolvedValue('data');
  const wrapper = createWrapper();
  renderHook(() => useApiQuery({ queryKey: ['record'], queryFn, ...options }), { wrapper });
  await act(() => jest.runAllTimersAsync());

  async function focusScreen() {
    const [, focusListener] = navigation.addListener.mock.lastCall;
    navigation.isFocused.mockReturnValue(true);
    focusListener();
    await act(() => jest.runAllTimersAsync());
  }
  return { queryFn, wrapper, focusScreen };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('sends one request if the reply precedes the first frame', async () => {
  const { queryFn } = await renderQuery();

  expect(queryFn).toHaveBeenCalledTimes(1);
});

it('sends no request on a covered screen', async () => {
  const { queryFn } = await renderQuery({ isFocused: false });

  expect(queryFn).not.toHaveBeenCalled();
});

it('loads when a screen that mounted covered gains the focus', async () => {
  const { queryFn, focusScreen } = await renderQuery({ isFocused: false });

  await focusScreen();

  expect(queryFn).toHaveBeenCalledTimes(1);
});

it('refetches stale data when the screen regains the focus', async () => {
  const { queryFn, focusScreen } = await renderQuery();

  await focusScreen();

  expect(queryFn).toHaveBeenCalledTimes(2);
});

it('does not refetch data within its staleTime', async () => {
  const { queryFn, focusScreen } = await renderQuery({ staleTime: Infinity });

  await focusScreen();

  expect(queryFn).toHaveBeenCalledTimes(1);
});

it('sends no request when a disabled hook mounts beside an enabled one', async () => {
  const { queryFn, wrapper } = await renderQuery();

  renderHook(() => useApiQuery({ queryKey: ['record'], queryFn, enabled: false }), { wrapper });
  await act(() => jest.runAllTimersAsync());

  expect(queryFn).toHaveBeenCalledTimes(1);
});
