import { expect, test } from 'vitest';
import { mayBeOpen, mayConnectTo } from './addressGuard';

const closed = [
  ...['127.0.0.1', '127.8.9.1', '0.0.0.0', '10.1.2.3', '172.16.0.1', '172.31.255.255', '192.168.1.1', '169.254.1.1'],
  ...['100.64.0.1', '198.18.0.1', '224.0.0.1', '240.0.0.1', '255.255.255.255'],
  ...['::', '::1', 'fe80::1', 'fc00::1', 'fd12::1', 'fec0::1', 'ff02::1'],
  ...['::ffff:127.0.0.1', '::ffff:a00:1', '::7f00:1', '64:ff9b::7f00:1', '2002:7f00:1::', '2001::1', 'no address'],
];

test('only public addresses are open by default', () => {
  expect(closed.filter((address) => mayConnectTo(address, []))).toEqual([]);
  const open = ['172.32.0.1', '11.0.0.1', '::ffff:11.0.0.1', '2a00::1'];
  expect(open.filter((address) => mayConnectTo(address, []))).toEqual(open);
});

test("the operator's blocks open just those addresses", () => {
  const allowed = ['10.1.0.0/16', 'fd00::/8'];
  expect(closed.filter((address) => mayConnectTo(address, allowed))).toEqual(['10.1.2.3', 'fd12::1']);
});

test('no spelling of a closed address in a URL passes', () => {
  const hosts = ['2130706433', '0x7f.1', '0177.0.0.1', '127.1', '[::1]', '[::ffff:127.0.0.1]', 'a.example@10.0.0.1'];
  expect([...hosts, 'LOCALHOST', 'app.localhost.'].filter((host) => mayBeOpen(`http://${host}/`, []))).toEqual([]);
  expect(mayBeOpen('https://erp.example/hook', [])).toBe(true);
  expect(mayBeOpen('http://localhost/', ['127.0.0.0/8'])).toBe(true);
});
