import { isIP } from 'node:net';
import ipaddr from 'ipaddr.js';

const GLOBAL_IPV6_RANGE = ipaddr.parseCIDR('2000::/3');

function isPublicAddress(addressText) {
  const address = ipaddr.process(addressText);
  return (
    address.range() === 'unicast' && (address.kind() === 'ipv4' || address.match(GLOBAL_IPV6_RANGE))
  );
}

/** Detects a private host without DNS. Node calls no `lookup` for an IP literal. */
export function hasPrivateHost({ hostname }) {
  const host = hostname.replace(/^\[|\]$/g, '');
  return isIP(host) ? !isPublicAddress(host) : /(^|\.)localhost\.?$/.test(host);
}

/**
 * Wraps a `dns.lookup` for a socket's `lookup` option. The socket connects to the addresses checked
 * here, so a DNS answer cannot change between the check and the connection.
 */
export function createGuardedLookup(lookup) {
  return function lookUpPublicAddresses(hostname, options, callback) {
    lookup(hostname, { ...options, all: true }, (error, addresses) => {
      if (error) {
        callback(error);
      } else if (!addresses.every(({ address }) => isPublicAddress(address))) {
        callback(new Error(`hostname ${hostname} resolves to a private address`));
      } else if (options.all) {
        callback(null, addresses);
      } else {
        callback(null, addresses[0].address, addresses[0].family);
      }
    });
  };
}
