import TcpSocket from 'react-native-tcp-socket';

import type { Printer, PrinterTransport } from '../../services/printing';

const CONNECT_TIMEOUT_MS = 6000;

function createWifiPrinter(address: string): Printer {
  const [host, port] = address.split(':');
  const socket = new TcpSocket.Socket();
  let isBusy = false;

  /** Resolves when the socket has closed, with the error that closed it, if any. */
  const closed = new Promise<Error | null>((resolve) => {
    socket.on('error', resolve);
    socket.on('close', () => resolve(null));
  });

  /** A native callback never fires once the socket has closed, so each operation also waits for that. */
  async function runOperation(start: (onDone: (error?: Error) => void) => void): Promise<void> {
    isBusy = true;
    const error = await Promise.race([
      closed.then((cause) => cause ?? new Error(`The printer at ${address} closed the connection`)),
      new Promise<Error | undefined>(start),
    ]);
    isBusy = false;
    if (error) throw error;
  }

  return {
    connect: () =>
      runOperation((onDone) =>
        socket.connect({ host, port: Number(port), connectTimeout: CONNECT_TIMEOUT_MS }, onDone),
      ),
    printBytes: (bytes) => runOperation((onDone) => socket.write(bytes, undefined, onDone)),
    async disconnect() {
      // `end` would wait for the stalled operation.
      if (isBusy) return void socket.destroy();
      socket.end();
      const error = await closed;
      if (error) throw error;
    },
  };
}

/** Raw TCP. A printer listens on port 9100 unless it was configured otherwise. */
export const wifiTransport: PrinterTransport = {
  connectTimeoutMs: CONNECT_TIMEOUT_MS,
  createPrinter: createWifiPrinter,
};
