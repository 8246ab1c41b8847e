/** Tests run with reduced motion, because animation frames are slow without a GPU. */
export function enableAnimations(page) {
  return page.emulateMedia({ reducedMotion: 'no-preference' });
}

export function disableWebGl(page) {
  return page.addInitScript(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });
}
