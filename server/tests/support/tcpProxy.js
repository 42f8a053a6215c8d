import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

const DEFAULT_POSTGRES_PORT = 5432;

/** Starts a loopback proxy to targetUrl's server, with which a test cuts and restores the link. */
export async function startTcpProxy(targetUrl) {
  const { hostname, port } = new URL(targetUrl);
  const sockets = new Set();
  let isAvailable = true;

  const server = createServer((socket) => {
    if (!isAvailable) {
      socket.resetAndDestroy();
      return;
    }
    sockets.add(socket);
    const upstream = connect(port || DEFAULT_POSTGRES_PORT, hostname);
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function startOutage() {
    isAvailable = false;
    sockets.forEach((socket) => socket.destroy());
  }

  function endOutage() {
    isAvailable = true;
  }

  function stopProxy() {
    startOutage();
    server.close();
  }

  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${server.address().port}`;
  return { url: url.href, startOutage, endOutage, stop: stopProxy };
}
