import { act, renderHook, waitFor } from '@testing-library/react-native';
import * as z from 'zod';

import { useApiMutation } from '../hooks/useApiMutation';
import { useDraftForm } from '../hooks/useDraftForm';
import { useFormSheet } from '../hooks/useFormSheet';
import { RequestError } from '../services/requestError';
import { draftStore } from '../store/draftStore';
import { useSessionStore } from '../store/sessionStore';
import { createWrapper } from './support/createWrapper';

const toast = { showToast: jest.fn() };
const crashReporter = { reportError: jest.fn() };
const wrapper = createWrapper({ adapters: { toast, crashReporter } });
const nameRefusal = new RequestError(403, 'FORBIDDEN', { field: 'name' });

function renderForm() {
  const options = { draftKey: 'guest', schema: z.object({ name: z.string() }), defaultValues: { name: '' } };
  return renderHook(() => useDraftForm(options), { wrapper });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  draftStore.setState({}, true);
});
afterEach(() => jest.useRealTimers());

describe('the idempotency key of a form that is reopened after a lost reply', () => {
  async function submitAndClose() {
    const { result, unmount } = renderForm();
    act(() => result.current.setValue('name', 'Marco'));
    await act(async () => result.current.submitForm(jest.fn()));
    unmount();
    return result.current;
  }

  it('is the key of the lost request', async () => {
    const { idempotencyKey } = await submitAndClose();

    expect(renderForm().result.current.idempotencyKey).toBe(idempotencyKey);
  });

  it('is new after an edit', async () => {
    const { idempotencyKey } = await submitAndClose();
    const { result } = renderForm();

    act(() => result.current.setValue('name', 'Luca'));

    expect(result.current.idempotencyKey).not.toBe(idempotencyKey);
  });

  it('survives an edit that follows a second submission', async () => {
    const { idempotencyKey } = await submitAndClose();
    const { result } = renderForm();
    await act(async () => result.current.submitForm(jest.fn()));

    act(() => result.current.setValue('name', 'Luca'));

    expect(result.current.idempotencyKey).toBe(idempotencyKey);
  });

  it('is new after 10 minutes', async () => {
    const { idempotencyKey } = await submitAndClose();

    jest.advanceTimersByTime(10 * 60_000 + 1);

    expect(renderForm().result.current.idempotencyKey).not.toBe(idempotencyKey);
  });

  it('is new once the request has succeeded', async () => {
    const { idempotencyKey, discardDraft } = await submitAndClose();

    discardDraft();

    expect(renderForm().result.current.idempotencyKey).not.toBe(idempotencyKey);
  });
});

describe('a refusal', () => {
  it('appears in a toast if its field has closed', () => {
    const { result, unmount } = renderForm();
    unmount();

    result.current.showRefusal(nameRefusal);

    expect(toast.showToast).toHaveBeenCalledWith({ text: "You aren't allowed to do this." });
  });

  it('appears in a toast if the component that would show it has closed', async () => {
    const sendRequest = () => Promise.reject(nameRefusal);
    const { result, unmount } = renderHook(() => useApiMutation({ sendRequest }), { wrapper });

    act(() => result.current.mutate(undefined, { onRefusal: jest.fn() }));
    unmount();

    await waitFor(() =>
      expect(toast.showToast).toHaveBeenCalledWith({ text: "You aren't allowed to do this." }),
    );
  });
});

it.each([
  { error: new TypeError('reply has no id'), reportCount: 1 },
  { error: new RequestError(null, 'NETWORK_ERROR'), reportCount: 0 },
])(
  'sends $reportCount crash reports for a mutation that fails with $error',
  async ({ error, reportCount }) => {
    const { result } = renderHook(() => useApiMutation({ sendRequest: () => Promise.reject(error) }), {
      wrapper,
    });

    act(() => result.current.mutate());
    await waitFor(() => expect(toast.showToast).toHaveBeenCalled());

    expect(crashReporter.reportError).toHaveBeenCalledTimes(reportCount);
  },
);

describe('a form sheet', () => {
  function renderSheet(sheetKey, userId) {
    return renderHook(() => useFormSheet(sheetKey), { wrapper: createWrapper({ userId }) });
  }

  function endSessionWithOpenSheet(sheetKey, { hasExpired }) {
    const { result, unmount } = renderSheet(sheetKey, 'first-user');
    act(() => result.current.open());
    useSessionStore.setState({ hasExpired });
    unmount();
  }

  it('reopens after a 401', () => {
    endSessionWithOpenSheet('edit-match', { hasExpired: true });

    expect(renderSheet('edit-match', 'first-user').result.current.props.isOpen).toBe(true);
  });

  it('stays closed for another account', () => {
    endSessionWithOpenSheet('edit-team', { hasExpired: true });

    expect(renderSheet('edit-team', 'second-user').result.current.props.isOpen).toBe(false);
  });

  it('stays closed after a sign-out', () => {
    endSessionWithOpenSheet('edit-tournament', { hasExpired: false });

    expect(renderSheet('edit-tournament', 'first-user').result.current.props.isOpen).toBe(false);
  });
});
