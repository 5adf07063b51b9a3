import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/**
 * Stands between a server and its database, which `url` then names. After `freeze()` no byte passes
 * and nothing closes, as when a cable is cut. `thaw()` mends that; `held` counts who waits for it.
 */
export async function startRelay(t, databaseUrl) {
  const url = new URL(databaseUrl);
  const { hostname, port } = url;
  const sockets = new Set();
  let backlog = null;
  const pass = (step) => (backlog ? backlog.push(step) : step());
  const relay = { held: 0 };

  function forward(from, to) {
    sockets.add(from);
    from.on('error', () => {});
    from.on('data', (bytes) => pass(() => to.write(bytes)));
    from.on('close', () => pass(() => to.end()));
  }
  const server = createServer({ noDelay: true }, (near) => {
    if (backlog) relay.held += 1;
    const far = connect({ host: hostname, port, noDelay: true });
    forward(near, far);
    forward(far, near);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const cut = () => sockets.forEach((socket) => socket.destroy());
  t.after(() => {
    server.close();
    cut();
  });
  url.port = server.address().port;

  return Object.assign(relay, {
    url: url.href,
    cut,
    open: () => [...sockets].filter((socket) => !socket.destroyed).length,
    freeze: () => void (backlog = []),
    thaw() {
      const steps = backlog;
      backlog = null;
      for (const step of steps) step();
    },
  });
}
