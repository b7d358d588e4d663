import { once } from 'node:events';
import { createServer } from 'node:net';

const openServers = [];

afterEach(() => Promise.all(openServers.splice(0).map((stopServer) => stopServer())));

/** Listens on 127.0.0.1 and records each connection's bytes, unless `handleSocket` takes the socket over. */
export async function startLoopbackPrinter(handleSocket?) {
  const jobs = [];
  const sockets = [];
  const server = createServer((socket) => {
    sockets.push(socket);
    if (handleSocket) return handleSocket(socket);
    const chunks = [];
    socket.on('data', (chunk) => chunks.push(chunk));
    socket.on('end', () => jobs.push(Buffer.concat(chunks)));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function stopServer() {
    sockets.forEach((socket) => socket.destroy());
    return new Promise((resolve) => server.close(resolve));
  }
  openServers.push(stopServer);
  return { address: `127.0.0.1:${server.address().port}`, jobs, stopServer };
}

export const resetAfterFirstBytes = (socket) => socket.once('data', () => socket.resetAndDestroy());
