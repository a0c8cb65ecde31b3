import ipaddr from 'ipaddr.js';

/** IPv6 outside this block is unassigned or wraps an IPv4 address, whatever else it looks like. */
const GLOBAL_IPV6 = ipaddr.parseCIDR('2000::/3');

/** Whether a webhook may go to an IP address: a public one, or one in a block that the operator allows. */
export function mayConnectTo(address: string, allowed: readonly string[]): boolean {
  if (!ipaddr.isValid(address)) return false;
  const ip = ipaddr.process(address);
  const isPublic = ip.range() === 'unicast' && (ip.kind() === 'ipv4' || ip.match(GLOBAL_IPV6));
  const blocks = allowed.map((block) => ipaddr.parseCIDR(block));
  return isPublic || blocks.some((block) => block[0].kind() === ip.kind() && ip.match(block));
}

/** False where the URL itself shows a closed address. Any other name is judged once it is resolved, at each try. */
export function mayBeOpen(url: string, allowed: readonly string[]): boolean {
  // Parsing turns every other spelling of an address, such as 0x7f.1, into the usual one.
  const host = new URL(url).hostname.replace(/^\[|\]$/g, '');
  if (/(^|\.)localhost\.?$/.test(host)) return ['127.0.0.1', '::1'].some((ip) => mayConnectTo(ip, allowed));
  return !ipaddr.isValid(host) || mayConnectTo(host, allowed);
}
