import type { IncomingMessage } from 'node:http';
import type { Socket } from 'node:net';
import { TLSSocket } from 'node:tls';
import proxyAddress from 'proxy-addr';
import { ApiError } from './api-error.ts';

export interface TransportPolicy {
  isTlsRequired: boolean;
  /** Express's `trust proxy`: a hop count, or comma-separated addresses and subnets. */
  trustProxy?: number | string;
}

function createProxyMatcher(
  trustProxy: TransportPolicy['trustProxy'],
): (socket: Socket) => boolean {
  if (typeof trustProxy !== 'string') {
    return () => trustProxy !== undefined;
  }
  const isTrusted = proxyAddress.compile(
    trustProxy.split(',').map(subnet => subnet.trim()),
  );
  // Parses a connection's address once, instead of for each of its requests.
  const trustedSockets = new WeakSet<Socket>();
  return socket => {
    if (
      !trustedSockets.has(socket) &&
      isTrusted(socket.remoteAddress ?? '', 0)
    ) {
      trustedSockets.add(socket);
    }
    return trustedSockets.has(socket);
  };
}

/** Returns the TLS check for HTTP requests and for WebSocket upgrades, which bypass Express. */
export function createTlsGuard({
  isTlsRequired,
  trustProxy,
}: TransportPolicy): (request: IncomingMessage) => void {
  const isTrustedProxy = createProxyMatcher(trustProxy);
  const isEncrypted = ({ socket, headers }: IncomingMessage) =>
    socket instanceof TLSSocket ||
    (isTrustedProxy(socket) &&
      String(headers['x-forwarded-proto']).split(',')[0] === 'https');

  return request => {
    if (isTlsRequired && !isEncrypted(request)) {
      throw new ApiError(
        403,
        'tlsRequired',
        'Plain HTTP is refused: use HTTPS',
      );
    }
  };
}
