/** Returns one scene without data states for each entry, in order. */
export function toStaticScenes(stepsByName) {
  return Object.entries(stepsByName).map(([name, steps]) => ({
    name,
    steps,
    isStatic: true,
  }));
}
