import axios, { type AxiosRequestConfig } from 'axios';

import { toRequestError } from './requestError';

const REQUEST_TIMEOUT_MS = 15_000;

type RequestWithoutBody = <Reply = void>(path: string, config?: AxiosRequestConfig) => Promise<Reply>;
type RequestWithBody = <Reply = void>(
  path: string,
  body?: unknown,
  config?: AxiosRequestConfig,
) => Promise<Reply>;

/** Each method resolves with the reply's body, or rejects with a `RequestError`. */
export interface ApiClient {
  get: RequestWithoutBody;
  delete: RequestWithoutBody;
  post: RequestWithBody;
  put: RequestWithBody;
}

interface Authentication {
  token: string;
  onUnauthenticated: () => void;
}

export function createApiClient(apiUrl: string, authentication?: Authentication): ApiClient {
  const client = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: authentication && { Authorization: `Bearer ${authentication.token}` },
  });

  async function sendRequest<Reply>(config: AxiosRequestConfig): Promise<Reply> {
    try {
      return (await client.request<Reply>(config)).data;
    } catch (error) {
      const requestError = toRequestError(error);
      if (requestError.status === 401) {
        authentication?.onUnauthenticated();
      }
      throw requestError;
    }
  }

  return {
    get: (url, config) => sendRequest({ ...config, method: 'get', url }),
    delete: (url, config) => sendRequest({ ...config, method: 'delete', url }),
    post: (url, data, config) => sendRequest({ ...config, method: 'post', url, data }),
    put: (url, data, config) => sendRequest({ ...config, method: 'put', url, data }),
  };
}
