import ipaddr from 'ipaddr.js';

/** Four 16-bit groups make a /64, the smallest network that one subscriber controls. */
const IPV6_PREFIX_GROUP_COUNT = 4;

/** Returns an IPv4 address, also an IPv4-mapped one, as it is, and an IPv6 address as its /64 prefix. */
export function getClientNetwork(clientAddress: string | undefined): string {
  if (clientAddress === undefined || !ipaddr.isValid(clientAddress)) {
    return 'unknown';
  }
  const address = ipaddr.process(clientAddress);
  if (address instanceof ipaddr.IPv4) {
    return address.toString();
  }
  const groups = address.toNormalizedString().split(':');
  return `${groups.slice(0, IPV6_PREFIX_GROUP_COUNT).join(':')}::/64`;
}
