// Without a GPU, the frames that a map draws while it loads cost more than the rest of a capture.

/** Makes the page's WebGL draw calls do nothing outside `drawMaps`. */
export function suspendMapDrawing(page) {
  return page.addInitScript(() => {
    const { prototype } = WebGL2RenderingContext;
    for (const methodName of ['clear', 'drawArrays', 'drawElements']) {
      const method = prototype[methodName];
      prototype[methodName] = function (...parameters) {
        if (window.isMapDrawingEnabled) {
          method.apply(this, parameters);
        }
      };
    }
  });
}

/** Draws one frame of each map. */
export function drawMaps(page) {
  return page.evaluate(async () => {
    if (document.querySelector('canvas')) {
      window.isMapDrawingEnabled = true;
      // MapLibre repaints on this event.
      window.dispatchEvent(new Event('online'));
      await new Promise(requestAnimationFrame);
      window.isMapDrawingEnabled = false;
    }
  });
}
