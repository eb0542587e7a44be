import { isIPv6 } from 'node:net';

import type { Request } from 'express';

const IPV6_GROUP_COUNT = 8;
const IPV6_PREFIX_GROUP_COUNT = 4;

/** Returns the client's IPv4 address, or its IPv6 /64 prefix, within which a client can choose any address. */
export function getClientAddress(request: Request): string {
  // Express has no address once the connection has closed.
  const address = request.ip ?? 'disconnected';
  return isIPv6(address) && !address.includes('.') ? getIpv6Prefix(address) : address;
}

function getIpv6Prefix(address: string): string {
  const [leadingGroups = [], trailingGroups = []] = address
    .split('::')
    .map((part) => part.match(/[^:]+/g) ?? []);
  const omittedGroups = Array<string>(IPV6_GROUP_COUNT - leadingGroups.length - trailingGroups.length).fill(
    '0',
  );
  return [...leadingGroups, ...omittedGroups, ...trailingGroups].slice(0, IPV6_PREFIX_GROUP_COUNT).join(':');
}
