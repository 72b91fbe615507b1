export type Coordinates = { lat: number; lng: number };
type TileLabel = Coordinates & { name: string; nameAr: string; population: number };

/** Tiles are keyed by "column/row". `land` is an SVG path whose origin is 180° W, 90° N. */
export type TileSet = {
  tileDegrees: number;
  unitsPerDegree: number;
  tiles: Record<string, { land: string; labels: TileLabel[] } | undefined>;
};

/** `scale` is in dp per degree of latitude. */
type Viewport = Coordinates & { width: number; height: number; scale: number };

/** The offsets are in dp from the center of the viewport. */
export type PlacedLabel = TileLabel & { offsetX: number; offsetY: number };

type MapLayout = { landPath: string; viewBox: string; labels: PlacedLabel[] };

export const LABEL_WIDTH = 96;
const LABEL_HEIGHT = 28;
/** A label hangs below its point, so this is a little above the center of the pin's caption. */
const CAPTION_OFFSET_Y = -36;
const MAX_LABEL_COUNT = 8;

function listIndexes(from: number, to: number): number[] {
  const first = Math.floor(from);
  return Array.from({ length: Math.floor(to) - first + 1 }, (_, offset) => first + offset);
}

/** Keeps each label that is inside the viewport and overlaps neither a control nor a larger city's label. */
function selectLabels(candidates: PlacedLabel[], { width, height }: Viewport): PlacedLabel[] {
  const [maxOffsetX, maxOffsetY] = [(width - LABEL_WIDTH) / 2, height / 2 - LABEL_HEIGHT];
  // The pin, its caption, and the zoom icon, which is in either top corner depending on the language.
  const controls = [
    { offsetX: 0, offsetY: 0 },
    { offsetX: 0, offsetY: CAPTION_OFFSET_Y },
    { offsetX: -width / 2, offsetY: -maxOffsetY },
    { offsetX: width / 2, offsetY: -maxOffsetY },
  ];
  const selected: PlacedLabel[] = [];
  for (const label of [...candidates].sort((first, second) => second.population - first.population)) {
    const isInside = Math.abs(label.offsetX) <= maxOffsetX && Math.abs(label.offsetY) <= maxOffsetY;
    const overlapsOther = [...controls, ...selected].some(
      (other) =>
        Math.abs(other.offsetX - label.offsetX) < LABEL_WIDTH && Math.abs(other.offsetY - label.offsetY) < LABEL_HEIGHT,
    );
    if (isInside && !overlapsOther) selected.push(label);
  }
  return selected.slice(0, MAX_LABEL_COUNT);
}

/** Lays out the tiles around the viewport's center, in an equirectangular projection that is true to scale there. */
export function layOutMap({ tileDegrees, unitsPerDegree, tiles }: TileSet, viewport: Viewport): MapLayout {
  const longitudeScale = viewport.scale * Math.max(Math.cos((viewport.lat * Math.PI) / 180), 0.1);
  const [widthDegrees, heightDegrees] = [viewport.width / longitudeScale, viewport.height / viewport.scale];
  const [left, top] = [viewport.lng + 180 - widthDegrees / 2, 90 - viewport.lat - heightDegrees / 2];
  const visibleTiles = listIndexes(left / tileDegrees, (left + widthDegrees) / tileDegrees).flatMap((column) =>
    listIndexes(top / tileDegrees, (top + heightDegrees) / tileDegrees).flatMap(
      (row) => tiles[`${column}/${row}`] ?? [],
    ),
  );
  const candidates = visibleTiles
    .flatMap((tile) => tile.labels)
    .map((label) => ({
      ...label,
      offsetX: (label.lng - viewport.lng) * longitudeScale,
      offsetY: (viewport.lat - label.lat) * viewport.scale,
    }));
  return {
    // Separate paths would show an antialiased seam between tiles.
    landPath: visibleTiles.map((tile) => tile.land).join(''),
    viewBox: [left, top, widthDegrees, heightDegrees].map((degrees) => degrees * unitsPerDegree).join(' '),
    labels: selectLabels(candidates, viewport),
  };
}
