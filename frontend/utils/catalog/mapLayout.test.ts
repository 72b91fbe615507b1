import fc from 'fast-check';
import tileSet from '../../assets/map-tiles.json';
import { LABEL_WIDTH, layOutMap } from './mapLayout';

const RIYADH = { lat: 24.688, lng: 46.722, width: 350, height: 200, scale: 24 };

test('a city to the east is labelled right of the center', () => {
  const dubai = layOutMap(tileSet, { ...RIYADH, width: 500 }).labels.find((label) => label.name === 'Dubai');

  expect(dubai?.offsetX).toBeGreaterThan(0);
});

test('the city under the pin has no label', () => {
  expect(layOutMap(tileSet, RIYADH).labels.map((label) => label.name)).not.toContain('Riyadh');
});

test('the open ocean has no land', () => {
  expect(layOutMap(tileSet, { ...RIYADH, lat: -50, lng: -125 }).landPath).toBe('');
});

test('any coordinates give a finite view box and labels inside the viewport', () => {
  const degrees = (limit: number) => fc.double({ min: -limit, max: limit, noNaN: true });
  fc.assert(
    fc.property(degrees(90), degrees(180), (lat, lng) => {
      const { viewBox, labels } = layOutMap(tileSet, { ...RIYADH, lat, lng });

      expect(viewBox.split(' ').map(Number).every(Number.isFinite)).toBe(true);
      expect(labels.filter((label) => Math.abs(label.offsetX) + LABEL_WIDTH / 2 > RIYADH.width / 2)).toEqual([]);
    }),
    { seed: 1 },
  );
});
