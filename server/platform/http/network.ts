import { isIPv6 } from 'node:net';
import ipaddr from 'ipaddr.js';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

export function isLoopbackUrl(url: string): boolean {
  return LOOPBACK_HOSTNAMES.includes(new URL(url).hostname);
}

/** Accepts https, and plain http only where the traffic stays on this host. */
export function isSecureHttpUrl(url: string): boolean {
  const protocol = URL.parse(url)?.protocol;
  return protocol === 'https:' || (protocol === 'http:' && isLoopbackUrl(url));
}

/** A network is an IPv4 address, or the /64 prefix of an IPv6 address: one subscriber controls the whole prefix. */
export function getNetwork(ipAddress: string): string {
  return isIPv6(ipAddress) && ipaddr.isValid(ipAddress)
    ? ipaddr.process(ipAddress).toByteArray().slice(0, 8).join('.')
    : ipAddress;
}
