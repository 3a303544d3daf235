import ipaddr from 'ipaddr.js';

const IPV6_PREFIX_PART_COUNT = 4;

/** The key for a per-IP limit. An IPv6 client holds a whole /64, so its addresses count as one. */
export function getClientNetwork({ ip }) {
  // A proxy may forward something other than an address, such as "unknown".
  if (!ipaddr.isValid(ip)) return String(ip);
  const address = ipaddr.process(ip);
  return address.kind() === 'ipv6'
    ? address.parts.slice(0, IPV6_PREFIX_PART_COUNT).join(':')
    : address.toString();
}
