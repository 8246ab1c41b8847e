import { PHONE_SIZES, previewOptions } from './preview-options';

// An iframe gives the app a window of the phone's size.
const iframe = document.querySelector('iframe');
if (!iframe) {
  throw new Error('index.html has no iframe element');
}
const { width, height } = PHONE_SIZES[previewOptions.size];
iframe.width = String(width);
iframe.height = String(height);
iframe.src = `app.html${location.search}`;
