/** Returns `selectedIds` with `changedIds` added or removed. */
export function updateSelection(
  selectedIds: string[],
  changedIds: string[],
  isSelected: boolean,
): string[] {
  const changedIdSet = new Set(changedIds);
  const otherIds = selectedIds.filter(id => !changedIdSet.has(id));
  return isSelected ? [...otherIds, ...changedIdSet] : otherIds;
}
