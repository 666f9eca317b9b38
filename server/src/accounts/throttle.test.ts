import { testClock } from '../../test/clock';
import { memoryStore } from '../../test/memory/store';
import { deviceOf, networkOf } from './caller';
import { guessCode, guessPassword } from './throttle';

const times = (count) => [...Array(count).keys()];

function throttle() {
  const services = { store: memoryStore(), clock: testClock('2027-01-07T01:00:00Z'), secretKey: 'a key' };
  /** Answers whether the password was judged. */
  const tryWith = (verdict) => (email, address) =>
    guessPassword(services, { email, address }, async () => verdict).then(
      () => true,
      () => false,
    );
  return { services, right: tryWith('fits'), wrong: tryWith(undefined) };
}

test('many addresses get a hundred guesses between them, and the owner still gets in', async () => {
  const { right, wrong } = throttle();
  await right('sam', 'home');
  let judged = 0;
  for (const address of times(200)) {
    for (const _ of times(12)) judged += Number(await wrong('sam', `bot ${address}`));
    if (address === 30) expect(await right('sam', 'a new café')).toBe(true);
  }
  expect(judged).toBe(100);
  expect(await right('sam', 'home')).toBe(true);
});

test('an address gets a hundred guesses over all accounts, and the office behind it carries on', async () => {
  const { right, wrong } = throttle();
  for (const worker of times(300)) expect(await right(`worker ${worker}`, 'office')).toBe(true);
  const sprayed = await Promise.all(times(150).map((target) => wrong(`target ${target}`, 'office')));
  expect(sprayed.filter(Boolean)).toHaveLength(100);
  expect(await right('worker 7', 'office')).toBe(true);
});

test('right passwords sent together do not count against each other', async () => {
  const { right } = throttle();
  expect(await Promise.all(times(30).map(() => right('sam', 'home')))).not.toContain(false);
});

test('authenticator codes get twenty guesses a day', async () => {
  const { services } = throttle();
  let judged = 0;
  for (const _ of times(24 * 60)) {
    await guessCode(services, 'sam', () => Promise.reject(++judged)).catch(() => {});
    services.clock.advance({ minutes: 1 });
  }
  expect(judged).toBe(20);
});

test('an IPv4 address is the same when it arrives over IPv6', () => {
  expect(networkOf('::ffff:192.0.2.7')).toBe('192.0.2.7');
});

test.each([
  ['Mozilla/5.0 (Windows NT 10.0) AppleWebKit/537.36 Chrome/140.0 Safari/537.36 Edg/140.0', 'Edge on Windows'],
  ['Mozilla/5.0 (Linux; Android 10; K) AppleWebKit/537.36 Chrome/140.0 Mobile Safari/537.36', 'Chrome on Android'],
  ['Mozilla/5.0 (iPhone; CPU iPhone OS 18_6 like Mac OS X) Version/26.0 Mobile Safari/604.1', 'Safari on iPhone'],
  ['<b>anything else</b>', 'Another program'],
])('%s is called %s', (userAgent, name) => expect(deviceOf(userAgent)).toBe(name));
