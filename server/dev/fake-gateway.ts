import type { AppContext } from '../src/app-context.ts';
import type { ConsentRequest, Gateway } from '../src/gateway/gateway.ts';
import { createApiClient, type ApiClient } from './api-client.ts';

const DEFAULT_POSITION = { lat: 50.7753, lon: 6.0839, radiusM: 300 };
/** A subscriber whose number ends in these digits never answers a consent request. */
const UNRESPONSIVE_NUMBER_SUFFIX = '000';

export interface NetworkPosition {
  lat: number;
  lon: number;
  radiusM: number;
}

interface FakeGatewayOptions extends Pick<AppContext, 'clock' | 'logger'> {
  gatewayToken: string;
  /** Time between a request and the gateway's callback. Defaults to 0. */
  responseDelayMs?: number;
  locatePhone?: (phoneNumber: string) => NetworkPosition;
}

/** Answers consent and position requests by calling the server's gateway routes, as the operator's gateway does. */
export class FakeGateway implements Gateway {
  private readonly options: FakeGatewayOptions;
  private readonly timers = new Set<NodeJS.Timeout>();
  private client: ApiClient | undefined;

  constructor(options: FakeGatewayOptions) {
    this.options = options;
  }

  /** Sets the target of the callbacks, which is known only once the server listens. */
  connect(serverUrl: string): void {
    this.client = createApiClient(serverUrl, this.options.gatewayToken);
  }

  /** Cancels the pending callbacks. */
  close(): void {
    this.timers.forEach(timer => clearTimeout(timer));
    this.timers.clear();
  }

  requestConsent({ phoneNumber, companyId }: ConsentRequest): Promise<void> {
    if (phoneNumber.endsWith(UNRESPONSIVE_NUMBER_SUFFIX)) {
      return Promise.resolve();
    }
    return this.scheduleCallback('/gateway/consents', () => ({
      phoneNumber,
      companyId,
      state: 'granted',
    }));
  }

  requestPosition({ phoneNumber }: { phoneNumber: string }): Promise<void> {
    const { clock, locatePhone } = this.options;
    return this.scheduleCallback('/gateway/network-positions', () => ({
      phoneNumber,
      ...(locatePhone?.(phoneNumber) ?? DEFAULT_POSITION),
      ts: clock.now(),
    }));
  }

  private scheduleCallback(
    path: string,
    createBody: () => object,
  ): Promise<void> {
    const client = this.client;
    if (!client) {
      return Promise.reject(new Error('Call FakeGateway.connect() first'));
    }
    const { logger, responseDelayMs = 0 } = this.options;
    const timer = setTimeout(() => {
      this.timers.delete(timer);
      client.request('POST', path, createBody()).catch((error: unknown) => {
        logger.warn({ err: error }, 'fake gateway callback failed');
      });
    }, responseDelayMs);
    this.timers.add(timer);
    return Promise.resolve();
  }
}
