import { type AxiosRequestConfig, toFormData } from 'axios';
import type { Socket } from 'socket.io-client';
import * as z from 'zod';

import { connectSocket } from '../sockets';
import { createApiClient, type TestServer } from '../testServer';

export interface RequestInput {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  /** The sort key that is encoded as the `cursor` query parameter. */
  cursor?: unknown;
  /** The JSON body, or the payload of a socket event. */
  body?: unknown;
  urlEncodedFields?: Record<string, unknown>;
  multipartFields?: Record<string, unknown>;
}

interface EndpointRequest {
  endpoint: string;
  token: string | undefined;
  input: RequestInput;
}

interface Reply {
  status: number;
  data: unknown;
}

const acknowledgementSchema = z.object({ status: z.number().default(200) });
const handshakeRefusalSchema = z.object({ data: z.object({ code: z.literal('UNAUTHENTICATED') }) });

export function isReadOnlyEndpoint(endpoint: string): boolean {
  return endpoint.startsWith('GET ') || endpoint.startsWith('SOCKET room.');
}

/** Calls a route or emits a socket event. A successful event has status 200, and a refused handshake 401. */
export function sendRequest(server: TestServer, { endpoint, token, input }: EndpointRequest): Promise<Reply> {
  const [method, target = ''] = endpoint.split(' ');
  if (method === 'SOCKET') {
    return emitEvent(server, token ?? '', target, input.body);
  }

  const path = target.replace(/:(\w+)/g, (_match, name: string) => formatParameter(input.params?.[name]));
  const cursor =
    input.cursor === undefined ? undefined : Buffer.from(JSON.stringify(input.cursor)).toString('base64url');
  return createApiClient(server.url, token).request({
    method,
    url: path,
    params: encodeFields({ cursor, ...input.query }),
    ...encodeBody(input),
  });
}

async function emitEvent(
  server: TestServer,
  token: string,
  eventName: string,
  payload: unknown,
): Promise<Reply> {
  let socket: Socket;
  try {
    socket = await connectSocket(server, { token });
  } catch (error) {
    return { status: 401, data: handshakeRefusalSchema.parse(error).data };
  }
  const data: unknown = await socket.emitWithAck(eventName, payload);
  socket.disconnect();
  return { status: acknowledgementSchema.parse(data).status, data };
}

function encodeBody({ body, urlEncodedFields, multipartFields }: RequestInput): AxiosRequestConfig<unknown> {
  if (urlEncodedFields !== undefined) {
    return { data: encodeFields(urlEncodedFields) };
  }
  if (multipartFields !== undefined) {
    return { data: toFormData(multipartFields, new FormData()) };
  }
  return body === undefined
    ? {}
    : { data: JSON.stringify(body), headers: { 'Content-Type': 'application/json' } };
}

/** An array repeats its name, and `undefined` omits it. */
function encodeFields(fields: Record<string, unknown>): URLSearchParams {
  const parameters = new URLSearchParams();
  for (const [name, value] of Object.entries(fields)) {
    for (const element of value === undefined ? [] : [value].flat()) {
      parameters.append(name, formatParameter(element));
    }
  }
  return parameters;
}

function formatParameter(value: unknown): string {
  return typeof value === 'string' ? value : JSON.stringify(value ?? null);
}
