import { isIPv4 } from 'node:net';
import { parseArgs } from 'node:util';

/** A browser ties the library to the address, so changing this would hide every user's projects. */
export const DEFAULT_PORT = 4724;

export const USAGE = `Usage: frame-review [--port N] [--no-open] [--transfer-host ADDRESS]

  --port N                  Serve on port N instead of ${DEFAULT_PORT}. Each port has a separate library.
  --no-open                 Print the address without opening a browser.
  --transfer-host ADDRESS   The IPv4 address that Wi-Fi transfer listens on, instead of the local network's.
  --help                    Show this text.`;

/** @typedef {{ port: number, opensBrowser: boolean, transferHost?: string, help: boolean }} Options */

/**
 * Throws an error that names the faulty argument.
 * @param {string[]} args
 * @returns {Options}
 */
export function readOptions(args) {
  const { values } = parseArgs({
    args,
    options: {
      port: { type: 'string', default: String(DEFAULT_PORT) },
      'no-open': { type: 'boolean', default: false },
      'transfer-host': { type: 'string' },
      help: { type: 'boolean', short: 'h', default: false },
    },
  });
  const port = Number(values.port);
  if (!/^\d+$/.test(values.port) || port < 1 || port > 65535) {
    throw new Error(`--port takes a number from 1 to 65535, not "${values.port}".`);
  }
  const transferHost = values['transfer-host'];
  if (transferHost !== undefined && (!isIPv4(transferHost) || transferHost === '0.0.0.0')) {
    throw new Error(`--transfer-host takes one of this computer's IPv4 addresses, not "${transferHost}".`);
  }
  return { port, transferHost, opensBrowser: !values['no-open'], help: values.help };
}
