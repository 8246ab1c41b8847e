/** Returns `hexColor` (#RRGGBB) with an alpha channel. Map shapes have no opacity property. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}
