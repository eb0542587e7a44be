import { type EndRequestStatus, useSessionStore } from '../store/sessionStore';
import { isRefusal } from './requestError';

/** Runs `sendRequest`, which signs out or deletes the account, and records its state in the session store. */
export async function requestSessionEnd(sendRequest: () => Promise<unknown>): Promise<void> {
  useSessionStore.setState({ endRequestStatus: 'pending' });
  try {
    await sendRequest();
  } catch (error) {
    replaceEndRequestStatus('pending', isRefusal(error) ? 'none' : 'unconfirmed');
    throw error;
  }
}

/** Call it when the server accepts the token, which shows that an unconfirmed request had no effect. */
export function clearUnconfirmedEndRequest(): void {
  replaceEndRequestStatus('unconfirmed', 'none');
}

function replaceEndRequestStatus(expectedStatus: EndRequestStatus, endRequestStatus: EndRequestStatus): void {
  if (useSessionStore.getState().endRequestStatus === expectedStatus) {
    useSessionStore.setState({ endRequestStatus });
  }
}
