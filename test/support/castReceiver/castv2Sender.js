import {promisify} from 'node:util';
import castv2Client from 'castv2-client';

/**
 * Calls a callback-style method of castv2-client.
 *
 * @returns {Promise<object>}
 */
export function callAsync(target, methodName, ...args) {
  return promisify(target[methodName]).apply(target, args);
}

/**
 * Connects castv2-client, an independent sender, and launches the Default Media Receiver.
 *
 * @param {{host: string, port: number}} endpoint
 * @returns {Promise<{client: object, player: object}>}
 */
export async function launchWithCastv2({host, port}) {
  const client = new castv2Client.Client();
  await callAsync(client, 'connect', {host, port});
  const {DefaultMediaReceiver} = castv2Client;
  const player = await callAsync(client, 'launch', DefaultMediaReceiver);
  return {client, player};
}
