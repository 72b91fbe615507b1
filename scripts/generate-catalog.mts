/** Generates the built-in universities, the city list and the app's map tiles. docs/data-credits.md names the sources. */
import { writeFileSync } from 'node:fs';
import { buildCities } from './catalog/cities.mjs';
import { writeCsv } from './catalog/csv.mjs';
import { buildTileSet } from './catalog/map-tiles.mjs';
import { buildUniversities } from './catalog/universities.mjs';

const SERVER_DIRECTORY = 'backend/internal/catalog/data';

const cities = buildCities();
writeCsv(
  `${SERVER_DIRECTORY}/cities.csv`,
  cities.map((city) => ({
    id: city.id,
    name: city.name,
    name_ar: city.nameAr,
    region: city.region,
    country_code: city.countryCode,
    lat: city.lat,
    lng: city.lng,
    other_names: city.otherNames.join('|'),
  })),
);
writeCsv(`${SERVER_DIRECTORY}/universities.csv`, buildUniversities(cities));
writeFileSync('frontend/assets/map-tiles.json', `${JSON.stringify(buildTileSet(cities))}\n`);
