import type { Request } from 'express';

/** Returns the client's IP address. Express has none once the connection has closed. */
export function getClientAddress(request: Request): string {
  return request.ip ?? 'disconnected';
}
