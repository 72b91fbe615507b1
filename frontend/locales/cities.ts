import tileSet from '../assets/map-tiles.json';
import { getLocalizedName } from './format';

const ARABIC_NAMES = new Map(
  Object.values(tileSet.tiles)
    .flatMap((tile): { name: string; nameAr: string }[] => tile.labels)
    .filter((city) => city.nameAr !== '')
    .map((city) => [city.name, city.nameAr]),
);

/** Returns a university's city in Arabic in the Arabic app, when it is one of the region's main cities. */
export function getCityName(name: string): string {
  return getLocalizedName({ name, nameAr: ARABIC_NAMES.get(name) });
}
