import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A relay in front of the server. Once it is `cut`, every connection through it dies, whatever the browser believes. */
export async function layCable(serverUrl) {
  const sockets = new Set();
  let whole = true;
  const relay = createServer((near) => {
    if (!whole) return near.destroy();
    const far = connect(Number(new URL(serverUrl).port), '127.0.0.1');
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from);
      from.on('error', () => to.destroy()).pipe(to);
    }
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  function cut() {
    whole = false;
    for (const socket of sockets) socket.destroy();
  }

  return {
    url: `http://127.0.0.1:${relay.address().port}`,
    cut,
    mend() {
      whole = true;
    },
    remove() {
      cut();
      relay.close();
    },
  };
}
