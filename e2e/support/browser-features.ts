/** Tests run with reduced motion, because animation frames are slow without a GPU. */
export function enableAnimations(page) {
  return page.emulateMedia({ reducedMotion: 'no-preference' });
}

export function disableWebGl(page) {
  return page.addInitScript(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });
}

/** MapLibre loads its style in the animation frame after it creates its WebGL context. That frame never comes. */
export function suspendMapStyleLoad(page) {
  return page.addInitScript(() => {
    const { getContext } = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.getContext = function (...parameters) {
      window.requestAnimationFrame = () => 0;
      return getContext.apply(this, parameters);
    };
  });
}
