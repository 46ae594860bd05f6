import fc from 'fast-check';

import { findPlace } from '../../src/dialect/findPlace';
import { ISLANDS } from '../../src/dialect/islands';
import { TOWNS } from '../../src/dialect/towns';

const KILOMETERS_PER_DEGREE = 111.2;
const BEARINGS = Array.from({ length: 72 }, (_, index) => (index * 5 * Math.PI) / 180);
const towns = ISLANDS.flatMap((island) => TOWNS[island.name].map((town) => ({ ...town, island })));

function movePosition({ latitude, longitude }, kilometers, bearing) {
  const degrees = kilometers / KILOMETERS_PER_DEGREE;
  return {
    latitude: latitude + degrees * Math.cos(bearing),
    longitude: longitude + (degrees * Math.sin(bearing)) / Math.cos((latitude * Math.PI) / 180),
  };
}

test.each(towns)('$name resolves to its own dialect when moved 3 km in any direction', (town) => {
  const dialects = BEARINGS.map((bearing) => findPlace(movePosition(town, 3, bearing))?.island.dialect);
  expect(new Set(dialects)).toEqual(new Set([town.island.dialect]));
});

test('a position within 3 km of a town resolves to its island', () => {
  const kilometers = fc.double({ min: 0, max: 3, noNaN: true });
  fc.assert(
    fc.property(
      fc.constantFrom(...towns),
      kilometers,
      fc.constantFrom(...BEARINGS),
      (town, distance, bearing) => {
        expect(findPlace(movePosition(town, distance, bearing))?.island).toBe(town.island);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  ['Porto Novo, Santo Antão', 'barlavento', 17.02, -25.07],
  ['Mindelo, São Vicente', 'barlavento', 16.88, -24.99],
  ['Santa Luzia', 'barlavento', 16.76, -24.75],
  ['Ribeira Brava, São Nicolau', 'barlavento', 16.62, -24.3],
  ['Santa Maria, Sal', 'barlavento', 16.6, -22.9],
  ['Sal Rei, Boa Vista', 'barlavento', 16.18, -22.92],
  ['Vila do Maio, Maio', 'santiago', 15.14, -23.21],
  ['Praia, Santiago', 'santiago', 14.92, -23.51],
  ['São Filipe, Fogo', 'fogo', 14.9, -24.5],
  ['Nova Sintra, Brava', 'fogo', 14.87, -24.7],
])('%s has the dialect %s', (label, dialect, latitude, longitude) => {
  expect(findPlace({ latitude, longitude })).toMatchObject({ label, island: { dialect } });
});

test.each([
  ['Dakar', 14.69, -17.44],
  ['Boston', 42.36, -71.06],
  ['the open sea between the islands', 15.9, -24],
  ['Praia’s position with the signs reversed', -14.93, 23.51],
  ['an invalid position', NaN, NaN],
])('%s is on no island', (_, latitude, longitude) => {
  expect(findPlace({ latitude, longitude })).toBeNull();
});
