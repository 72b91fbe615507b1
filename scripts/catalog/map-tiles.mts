/** Cuts Natural Earth's 1:50m land (world-atlas) into the app's vector map tiles. */
import { readFileSync } from 'node:fs';
import { clipPolygon } from 'lineclip';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import type { City } from './cities.mjs';

type Point = [x: number, y: number];
type Label = Pick<City, 'name' | 'nameAr' | 'lat' | 'lng' | 'population'>;
/** `land` is an SVG path in world units: x grows east from 180° W, and y grows south from 90° N. */
type Tile = { land: string; labels: Label[] };
export type TileSet = { tileDegrees: number; unitsPerDegree: number; tiles: Record<string, Tile> };

const TILE_DEGREES = 15;
const UNITS_PER_DEGREE = 50;
const TILE_SIZE = TILE_DEGREES * UNITS_PER_DEGREE;
const WORLD_WIDTH = 360 * UNITS_PER_DEGREE;
const COLUMN_COUNT = 360 / TILE_DEGREES;
/** Rows from 75° N to 60° S. */
const FIRST_ROW = 1;
const LAST_ROW = 9;
const MIN_LABEL_POPULATION = 250_000;

function project(lat: number, lng: number): Point {
  return [(lng + 180) * UNITS_PER_DEGREE, (90 - lat) * UNITS_PER_DEGREE];
}

/** Returns the ring without jumps at the antimeridian, so its x can be outside the world. */
function unwrapRing(ring: Point[]): Point[] {
  let previousX = ring[0]?.[0] ?? 0;
  return ring.map(([x, y]) => {
    previousX = x - Math.round((x - previousX) / WORLD_WIDTH) * WORLD_WIDTH;
    return [previousX, y];
  });
}

function readLandRings(): Point[][] {
  const topology: Topology<{ land: GeometryCollection }> = JSON.parse(
    readFileSync('node_modules/world-atlas/land-50m.json', 'utf8'),
  );
  return feature(topology, topology.objects.land)
    .features.flatMap(({ geometry }) => (geometry.type === 'MultiPolygon' ? geometry.coordinates.flat() : []))
    .map((ring) => unwrapRing(ring.map(([lng = 0, lat = 0]) => project(lat, lng))))
    .flatMap((ring) => [-WORLD_WIDTH, 0, WORLD_WIDTH].map((offset) => ring.map(([x, y]): Point => [x + offset, y])));
}

/** Returns a closed path with relative integer steps, or an empty string for a ring with no area. */
function formatRing(ring: Point[]): string {
  const points = ring.map(([x, y]): Point => [Math.round(x), Math.round(y)]);
  const steps = points
    .slice(1)
    .map(([x, y], index) => [x - points[index]![0], y - points[index]![1]].join(' '))
    .filter((step) => step !== '0 0');
  return steps.length < 2 ? '' : `M${points[0]!.join(' ')}l${steps.join(' ').replaceAll(' -', '-')}z`;
}

function isInTile([x, y]: Point, column: number, row: number): boolean {
  return Math.floor(x / TILE_SIZE) === column && Math.floor(y / TILE_SIZE) === row;
}

/** Returns the tiles that have land, keyed by "column/row". */
export function buildTileSet(cities: City[]): TileSet {
  const rings = readLandRings();
  const labelledCities = cities.filter((city) => city.population >= MIN_LABEL_POPULATION || city.nameAr !== '');
  const tiles: Record<string, Tile> = {};
  for (let row = FIRST_ROW; row <= LAST_ROW; row++) {
    for (let column = 0; column < COLUMN_COUNT; column++) {
      const [left, top] = [column * TILE_SIZE, row * TILE_SIZE];
      const land = rings
        .map((ring) => formatRing(clipPolygon(ring, [left, top, left + TILE_SIZE, top + TILE_SIZE])))
        .join('');
      const labels = labelledCities
        .filter((city) => isInTile(project(city.lat, city.lng), column, row))
        .map(({ name, nameAr, lat, lng, population }) => ({ name, nameAr, lat, lng, population }));
      if (land !== '') tiles[`${column}/${row}`] = { land, labels };
    }
  }
  return { tileDegrees: TILE_DEGREES, unitsPerDegree: UNITS_PER_DEGREE, tiles };
}
