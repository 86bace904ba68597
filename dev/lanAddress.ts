import type { NetworkInterfaceInfo } from 'node:os';

/** Containers, virtual machines and VPNs: networks that a phone on the Wi-Fi is not on. */
const virtualInterface =
  /^(docker|br-|bridge|veth|virbr|vmnet|vmware|vbox|virtualbox|u?tun|tap|tailscale|wg|zt)/i;

/** Where a phone on the same network finds this computer, or null when it is on none. */
export function lanAddress(interfaces: NodeJS.Dict<NetworkInterfaceInfo[]>): string | null {
  const addresses = Object.entries(interfaces)
    .filter(([name]) => !virtualInterface.test(name))
    .flatMap(([, entries]) => entries ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);

  return addresses.find((address) => !isSelfAssigned(address)) ?? null;
}

function isSelfAssigned(address: string): boolean {
  return address.startsWith('169.254.');
}
