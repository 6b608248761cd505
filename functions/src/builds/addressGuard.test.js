// No test here opens a socket or queries DNS: the resolver is a fake.
import { promisify } from 'node:util';
import { createGuardedLookup } from './addressGuard.js';

const PUBLIC_ADDRESS = '93.184.216.34';

function createFakeLookup(...addresses) {
  return (hostname, options, callback) =>
    callback(
      null,
      addresses.map((address) => ({ address, family: address.includes(':') ? 6 : 4 })),
    );
}

function resolveHost(lookup, options = {}) {
  return promisify(createGuardedLookup(lookup))('ci.example.test', options);
}

test.each([
  '0.0.0.0',
  '10.1.2.3',
  '100.64.0.1',
  '127.0.0.1',
  '169.254.1.1',
  '172.16.0.1',
  '192.168.1.1',
  '224.0.0.1',
  '::',
  '::1',
  '::a01:203',
  '::ffff:10.1.2.3',
  '64:ff9b::a01:203',
  '2002:a01:203::',
  'fd00::1',
  'fe80::1',
])('rejects a host that resolves to %s', async (address) => {
  await expect(resolveHost(createFakeLookup(address))).rejects.toThrow('private address');
});

test('rejects a host with one private address among public ones', async () => {
  await expect(resolveHost(createFakeLookup(PUBLIC_ADDRESS, '10.1.2.3'))).rejects.toThrow(
    'private address',
  );
});

test.each([PUBLIC_ADDRESS, '2606:2800:220:1::1'])(
  'returns the public address %s',
  async (address) => {
    expect(await resolveHost(createFakeLookup(address))).toBe(address);
  },
);

test('returns a list when the socket asks for all addresses', async () => {
  expect(await resolveHost(createFakeLookup(PUBLIC_ADDRESS), { all: true })).toEqual([
    { address: PUBLIC_ADDRESS, family: 4 },
  ]);
});

test('propagates a resolver’s error', async () => {
  const failLookup = (hostname, options, callback) => callback(new Error('ENOTFOUND'));

  await expect(resolveHost(failLookup)).rejects.toThrow('ENOTFOUND');
});
