import { act, renderHook, waitFor } from '@testing-library/react-native';

import '../locales/i18n';

import { nativeAdapters } from '../adapters/native';
import { SessionProvider } from '../components/session/SessionProvider';
import { useDeleteAccount } from '../hooks/account/useAccountData';
import { useSession } from '../hooks/session/useSession';
import { useSignOut } from '../hooks/session/useSignOut';
import { AppEnvironmentContext } from '../hooks/useAdapters';
import { RequestError } from '../services/requestError';
import { createSessionServices, startSessionServices } from '../services/sessionServices';
import { getDraft, saveDraft } from '../store/draftStore';
import { useLeaderboardStore } from '../store/leaderboardStore';
import { useSessionStore } from '../store/sessionStore';

const environment = { adapters: nativeAdapters, apiUrl: process.env.TEST_API_URL };
// The server answers this token with 401.
const session = { token: 'revoked-token', userId: 'user-id', hasProfile: true };

beforeEach(() => useSessionStore.setState({ session }));

describe('disposing of the services', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  async function startWithCachedRecord() {
    const services = createSessionServices({ ...environment, ...session }, jest.fn());
    const disposeOfServices = startSessionServices(services, jest.fn());
    await jest.runAllTimersAsync();
    await services.queryClient.fetchQuery({
      queryKey: ['team'],
      queryFn: () => 'Olimpia Saffi',
      meta: { isPersisted: true },
    });
    await jest.runAllTimersAsync();
    return disposeOfServices;
  }

  async function readCacheFile() {
    await jest.runAllTimersAsync();
    return nativeAdapters.cacheStorage.getItem('query-cache.json');
  }

  it('keeps the cache file if Android only destroyed the activity', async () => {
    const disposeOfServices = await startWithCachedRecord();

    disposeOfServices();

    expect(await readCacheFile()).toContain('Olimpia Saffi');
  });

  it('empties the cache file if the session has ended', async () => {
    const disposeOfServices = await startWithCachedRecord();
    useSessionStore.setState({ session: null });

    disposeOfServices();

    expect(await readCacheFile()).not.toContain('Olimpia Saffi');
  });

  it('resets the leaderboard filters if the session has ended', async () => {
    const disposeOfServices = await startWithCachedRecord();
    useLeaderboardStore.setState({ sport: 'handball' });
    useSessionStore.setState({ session: null });

    disposeOfServices();

    expect(useLeaderboardStore.getState().sport).toBeNull();
  });
});

describe('a 401', () => {
  function Wrapper({ children }) {
    return (
      <AppEnvironmentContext value={environment}>
        <SessionProvider session={session}>{children}</SessionProvider>
      </AppEnvironmentContext>
    );
  }

  async function renderSessionWithDraft() {
    saveDraft(session.userId, 'documents', { values: { documentNumber: 'CA00000AA' }, isSensitive: true });
    const { result } = renderHook(
      () => ({ ...useSession(), signOut: useSignOut(), deleteAccount: useDeleteAccount() }),
      {
        wrapper: Wrapper,
      },
    );
    await waitFor(() => expect(result.current).not.toBeNull());
    return result.current;
  }

  it("keeps the account's drafts", async () => {
    const { api } = await renderSessionWithDraft();

    await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });

    expect(getDraft(session.userId, 'documents')).toBeDefined();
  });

  it("deletes the account's drafts if the user has pressed Sign out", async () => {
    const { signOut } = await renderSessionWithDraft();

    act(() => signOut.mutate());
    await waitFor(() => expect(useSessionStore.getState().session).toBeNull());

    expect(getDraft(session.userId, 'documents')).toBeUndefined();
  });

  it("deletes the account's drafts if the user has confirmed account deletion", async () => {
    const { deleteAccount } = await renderSessionWithDraft();

    act(() => deleteAccount.mutate());
    await waitFor(() => expect(useSessionStore.getState().session).toBeNull());

    expect(getDraft(session.userId, 'documents')).toBeUndefined();
  });

  it("keeps the account's drafts if the session outlived a failed sign-out", async () => {
    const { api, socket, signOut } = await renderSessionWithDraft();
    const deleteSession = jest
      .spyOn(api, 'delete')
      .mockRejectedValue(new RequestError(null, 'NETWORK_ERROR'));
    act(() => signOut.mutate());
    await waitFor(() => expect(deleteSession).toHaveBeenCalled());
    socket.listeners('connect').forEach((listener) => listener());

    await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });

    expect(getDraft(session.userId, 'documents')).toBeDefined();
  });

  it("deletes the account's drafts if the socket reconnected during the account deletion", async () => {
    const { api, socket, deleteAccount } = await renderSessionWithDraft();
    const sendDeletion = jest.spyOn(api, 'delete').mockReturnValue(new Promise(() => undefined));
    act(() => deleteAccount.mutate());
    await waitFor(() => expect(sendDeletion).toHaveBeenCalled());
    socket.listeners('connect').forEach((listener) => listener());

    await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });

    expect(getDraft(session.userId, 'documents')).toBeUndefined();
  });

  it("keeps the account's drafts after a refused account deletion", async () => {
    const { api, deleteAccount } = await renderSessionWithDraft();
    const onRefusal = jest.fn();
    jest.spyOn(api, 'delete').mockRejectedValue(new RequestError(409, 'SOLE_ORGANIZER'));
    act(() => deleteAccount.mutate(undefined, { onRefusal }));
    await waitFor(() => expect(onRefusal).toHaveBeenCalled());

    await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });

    expect(getDraft(session.userId, 'documents')).toBeDefined();
  });
});
