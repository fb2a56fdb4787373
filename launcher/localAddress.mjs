import { networkInterfaces } from 'node:os';

const PRIVATE = /^(10\.|192\.168\.|172\.(1[6-9]|2\d|3[01])\.)/;
/** Containers, virtual machines and VPNs, which a computer on the same Wi-Fi cannot reach. */
const VIRTUAL = /^(docker|br-|bridge|veth|virbr|vmnet|vmware|vbox|virtualbox|u?tun|tap|wg|zt|tailscale)/i;

/**
 * This computer's address on the local network. A public address is never chosen unasked.
 * @returns {string | null}
 */
export function localAddress(interfaces = networkInterfaces()) {
  const addresses = Object.entries(interfaces).flatMap(([name, list = []]) => (VIRTUAL.test(name) ? [] : list));
  return addresses.find(({ family, address }) => family === 'IPv4' && PRIVATE.test(address))?.address ?? null;
}
