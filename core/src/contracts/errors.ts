import type { ErrorCode } from './errorCodes';

/** Values for the user-facing text. `field` names the request field that the app shows the error beside. */
export type ErrorDetails = { field?: string } & Record<string, unknown>;

/** The body of every refused request. `message` is for developers; the app translates `code`. */
export interface ErrorBody {
  code: ErrorCode;
  message: string;
  details: ErrorDetails;
}

export type SocketReply<Data> = { ok: true; data: Data } | { ok: false; status: number; error: ErrorBody };

/** The signature of a client-to-server event. The server acknowledges each one. */
export type SocketRequest<Payload, Data> = (
  payload: Payload,
  acknowledge: (reply: SocketReply<Data>) => void,
) => void;
