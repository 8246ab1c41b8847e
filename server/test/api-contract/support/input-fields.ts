const isContainer = value =>
  typeof value === 'object' && value !== null && !Buffer.isBuffer(value);

/** Lists everything nested in `container`, at any depth, as `{keyPath, value}`. */
export function listFields(container, parentPath = []) {
  return Object.entries(container).flatMap(([key, value]) => {
    const keyPath = [...parentPath, key];
    return [
      { keyPath, value },
      ...(isContainer(value) ? listFields(value, keyPath) : []),
    ];
  });
}

/** Returns a copy of `container` that has `value` at the key path. */
export function replaceField(container, [key, ...remainingKeys], value) {
  const copy = Array.isArray(container) ? [...container] : { ...container };
  copy[key] =
    remainingKeys.length === 0
      ? value
      : replaceField(container[key], remainingKeys, value);
  return copy;
}
