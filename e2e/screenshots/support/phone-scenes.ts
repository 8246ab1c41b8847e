import { LARGE_TEXT_LAYOUT } from './phone-client';
import { scrollToEnd } from './phone-steps';

/** Returns one scene without data states for each entry, in order. */
export function toStaticScenes(stepsByName) {
  return Object.entries(stepsByName).map(([name, steps]) => ({
    name,
    steps,
    isStatic: true,
  }));
}

/** Static scenes of a screen's end. They omit the tall layout, which would reset the scroll offset. */
export function toScrolledScenes(stepsByName) {
  return toStaticScenes(stepsByName).map(scene => ({
    ...scene,
    captureSteps: [scrollToEnd],
    layouts: [LARGE_TEXT_LAYOUT],
  }));
}
