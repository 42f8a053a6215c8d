import { isIPv6 } from 'node:net';

import ipaddr from 'ipaddr.js';

const IPV6_PREFIX_GROUP_COUNT = 4;

/** Returns what the per-IP limits count: an IPv4 address, or the /64 that one IPv6 client holds. */
export function getClientNetwork(ipAddress) {
  if (!isIPv6(ipAddress) || !ipaddr.isValid(ipAddress)) {
    return ipAddress;
  }
  const address = ipaddr.process(ipAddress);
  return address.kind() === 'ipv6'
    ? address.parts.slice(0, IPV6_PREFIX_GROUP_COUNT).join(':')
    : address.toString();
}
