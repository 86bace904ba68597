import { lanAddress } from './lanAddress';

const at = (address) => [{ address, family: 'IPv4', internal: false }];

test("chooses the Wi-Fi over Docker's network and a VPN", () => {
  const interfaces = { docker0: at('172.17.0.1'), utun3: at('10.8.0.2'), en0: at('192.168.1.20') };

  expect(lanAddress(interfaces)).toBe('192.168.1.20');
});

test('passes over a socket with no cable in it', () => {
  expect(lanAddress({ eth0: at('169.254.3.4'), wlan0: at('10.0.0.7') })).toBe('10.0.0.7');
});

test('finds nothing on a computer with no network', () => {
  expect(lanAddress({ lo: [{ address: '127.0.0.1', family: 'IPv4', internal: true }] })).toBeNull();
});
