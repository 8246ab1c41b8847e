// Must load first, because socket.io-client reads the WebSocket global when it loads.
import './services/preview-network';
import './app.css';
import { createPortal } from 'react-dom';
import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { createAppRuntime } from '../../src/services/app-runtime';
import { DeviceControls } from './controls/DeviceControls';
import { previewOptions } from './preview-options';
import { createPreviewServices } from './services/preview-services';
import { keepPositionOnMap } from './sharing/keep-position-on-map';
import { SharingControls } from './sharing/SharingControls';
import { SystemBars } from './SystemBars';
import { setTextScale } from './text-scale';

const services = createPreviewServices();
const runtime = createAppRuntime(services);
keepPositionOnMap(runtime.store, services.movement);

// A phone moves an app to the background, where it saves its cache, before killing it.
addEventListener('pagehide', () => void runtime.flushStore());

// End-to-end tests and the screenshot run drive the app through these globals.
Object.assign(window, {
  previewServices: services,
  previewRuntime: runtime,
  setPreviewTextScale: setTextScale,
});

setTextScale(Number(previewOptions.textScale));

const rootElement = document.getElementById('root');
if (!rootElement) {
  throw new Error('app.html has no #root element');
}
// Null when app.html is opened without the frame.
const controlsElement = parent.document.getElementById('controls');
// The frame outlives a reload of this page, and still holds the previous controls.
controlsElement?.replaceChildren();

createRoot(rootElement).render(
  <>
    <App runtime={runtime} />
    <SystemBars connectivity={services.connectivity} />
    {controlsElement &&
      createPortal(
        <>
          <DeviceControls connectivity={services.connectivity} />
          <SharingControls services={services} runtime={runtime} />
        </>,
        controlsElement,
      )}
  </>,
);
