/** Opens the live map with the unit selected. */
export function getUnitPath(unitId: string): string {
  return `/map?unit=${unitId}`;
}
