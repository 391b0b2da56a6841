import {execFile} from 'node:child_process';
import {networkInterfaces} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';

export const INTERFACE_NAME = 'v0';
export const NAMESPACE_ADDRESS = '10.77.0.1';
// Debian's pychromecast and zeroconf packages install for this interpreter only.
export const SYSTEM_PYTHON = '/usr/bin/python3';

const SCENARIO_TIMEOUT_MS = 200_000;

// UPnP does not work on `lo` alone, so the namespace gets a veth pair.
const SETUP_COMMANDS = [
  'ip link set lo up',
  `ip link add ${INTERFACE_NAME} type veth peer name v1`,
  `ip address add ${NAMESPACE_ADDRESS}/24 dev ${INTERFACE_NAME}`,
  `ip link set ${INTERFACE_NAME} up`,
  'ip link set v1 up',
  `ip route add 224.0.0.0/4 dev ${INTERFACE_NAME}`,
];

/** @param {string} fileName A file in this directory. */
export const getScenarioPath = fileName =>
  path.resolve('test/interop/receivers', fileName);

/**
 * Runs a Node script in new network and process namespaces, so that its
 * multicast reaches no real network and its children end with it.
 *
 * @param {string} fileName A script that calls `runScenario`.
 * @returns {Promise<object>} The scenario's result.
 */
export async function runInNamespace(fileName) {
  const script = [...SETUP_COMMANDS, 'exec "$0" "$1"'].join(' && ');
  const {stdout} = await promisify(execFile)(
    'unshare',
    [
      ...['--map-root-user', '--net', '--pid', '--kill-child'],
      ...['sh', '-c', script, process.execPath, getScenarioPath(fileName)],
    ],
    {timeout: SCENARIO_TIMEOUT_MS, killSignal: 'SIGKILL'},
  );
  return JSON.parse(stdout);
}

/**
 * Prints the result of `getResult` and exits. Refuses to run outside the namespace.
 *
 * @param {() => Promise<object>} getResult
 */
export async function runScenario(getResult) {
  const isIsolated = Object.keys(networkInterfaces()).every(name =>
    ['lo', INTERFACE_NAME, 'v1'].includes(name),
  );
  if (!isIsolated) {
    throw new Error('A scenario must be started by runInNamespace');
  }
  const result = await getResult();
  process.stdout.write(JSON.stringify(result), () => process.exit(0));
}
