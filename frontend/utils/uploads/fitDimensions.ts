export type Dimensions = { width: number; height: number };

/** Scales dimensions down so that neither side exceeds maxSide. It never scales up. */
export function fitDimensions({ width, height }: Dimensions, maxSide: number): Dimensions {
  const scale = Math.min(1, maxSide / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
