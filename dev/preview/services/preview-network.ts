import {
  createFakeConnectivity,
  type FakeConnectivity,
} from '../../fakes/fake-connectivity';

/**
 * Returns a connectivity service that follows the browser's state. While it is
 * offline, the app's requests and sockets fail as they do on a phone.
 */
function createPreviewNetwork(): FakeConnectivity {
  const connectivity = createFakeConnectivity();
  connectivity.setOnline(navigator.onLine);
  addEventListener('online', ({ isTrusted }) => {
    // The screenshot run dispatches this event to make MapLibre repaint.
    if (isTrusted) {
      connectivity.setOnline(true);
    }
  });
  addEventListener('offline', () => connectivity.setOnline(false));

  window.XMLHttpRequest = class extends XMLHttpRequest {
    override send(body?: XMLHttpRequestBodyInit | null) {
      if (connectivity.isOnline()) {
        const removeListener = connectivity.addListener(isOnline => {
          if (!isOnline) {
            this.abort();
          }
        });
        this.addEventListener('loadend', removeListener);
        super.send(body);
      } else {
        queueMicrotask(() => this.dispatchEvent(new ProgressEvent('error')));
      }
    }
  };

  const appSockets = new Set<WebSocket>();

  function closeSocketsIfOffline(): void {
    if (!connectivity.isOnline()) {
      appSockets.forEach(socket => socket.close());
    }
  }

  window.WebSocket = class extends WebSocket {
    constructor(url: string | URL, protocols?: string | string[]) {
      super(url, protocols);
      // Vite's own socket must stay open, or the page reloads.
      if (this.url.includes('/socket.io/')) {
        appSockets.add(this);
        this.addEventListener('close', () => appSockets.delete(this));
        closeSocketsIfOffline();
      }
    }
  };
  connectivity.addListener(closeSocketsIfOffline);

  return connectivity;
}

export const previewNetwork = createPreviewNetwork();
