import { BlockList, isIPv6 } from 'node:net';

const PRIVATE_SUBNETS: [network: string, prefixLength: number][] = [
  // Unspecified, loopback and link-local.
  ['0.0.0.0', 8],
  ['127.0.0.0', 8],
  ['169.254.0.0', 16],
  ['::', 96],
  ['fe80::', 9],
  // Private networks, carrier-grade NAT, protocol assignments and benchmarking.
  ['10.0.0.0', 8],
  ['100.64.0.0', 10],
  ['172.16.0.0', 12],
  ['192.0.0.0', 24],
  ['192.168.0.0', 16],
  ['198.18.0.0', 15],
  ['fc00::', 7],
  // Multicast and reserved.
  ['224.0.0.0', 3],
  ['ff00::', 8],
  // NAT64, Teredo and 6to4, which can carry a private IPv4 address.
  ['64:ff9b::', 32],
  ['2001::', 32],
  ['2002::', 16],
];

function getAddressFamily(address: string) {
  return isIPv6(address) ? 'ipv6' : 'ipv4';
}

const privateSubnets = new BlockList();
for (const [network, prefixLength] of PRIVATE_SUBNETS) {
  privateSubnets.addSubnet(network, prefixLength, getAddressFamily(network));
}

/** Whether the IP `address` is outside the public internet, also in its IPv4-mapped form. */
export function isPrivateAddress(address: string): boolean {
  return privateSubnets.check(address, getAddressFamily(address));
}
