import createMdns from 'multicast-dns';
import {NAMESPACE_ADDRESS} from './networkNamespace.js';

const openMdns = () =>
  createMdns({interface: NAMESPACE_ADDRESS, bind: '0.0.0.0'});

function parseTxt(entries) {
  return Object.fromEntries(
    entries.map(entry => {
      const [key, ...valueParts] = entry.toString().split('=');
      return [key, valueParts.join('=')];
    }),
  );
}

/** @type {import('../../../src/platform/platformTypes.js').ServiceDiscovery} */
export const mdnsServiceDiscovery = {
  browse(serviceType, {onFound, onLost, onError}) {
    const typeName = `_${serviceType}._tcp.local`;
    const mdns = openMdns();
    mdns.on('error', onError);
    mdns.on('response', ({answers, additionals}) => {
      const records = [...answers, ...additionals];
      const listData = (type, name) =>
        records
          .filter(record => record.type === type && record.name === name)
          .map(record => record.data);
      const pointers = records.filter(
        record => record.type === 'PTR' && record.name === typeName,
      );
      for (const {data: fullName, ttl} of pointers) {
        const name = fullName.slice(0, -typeName.length - 1);
        const [server] = listData('SRV', fullName);
        if (ttl === 0) {
          onLost(name);
        } else if (server) {
          onFound({
            name,
            addresses: ['AAAA', 'A'].flatMap(type =>
              listData(type, server.target),
            ),
            port: server.port,
            txt: parseTxt(listData('TXT', fullName).flat()),
          });
        }
      }
    });
    mdns.query(typeName, 'PTR');
    return () => mdns.destroy();
  },
};

/**
 * Answers mDNS queries for a Cast device until the process ends.
 *
 * @param {import('../../../src/platform/platformTypes.js').MdnsService} service
 */
export function advertiseCastService({name, addresses, port, txt}) {
  const typeName = '_googlecast._tcp.local';
  const fullName = `${name}.${typeName}`;
  const target = `${txt.id}.local`;
  const answers = [
    {type: 'PTR', name: typeName, data: fullName},
    {type: 'SRV', name: fullName, data: {port, target}},
    {
      type: 'TXT',
      name: fullName,
      data: Object.entries(txt).map(entry => entry.join('=')),
    },
    {type: 'A', name: target, data: addresses[0]},
  ].map(record => ({...record, ttl: 120}));
  const mdns = openMdns();
  mdns.on('query', () => mdns.respond({answers}));
}
