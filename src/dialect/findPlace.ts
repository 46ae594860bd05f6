import { type Coordinates, type Island, ISLANDS } from './islands';
import { TOWNS } from './towns';

/** About 5.5 km. A coarse position in a coastal town often lies outside the island's bounding box. */
const MARGIN_DEGREES = 0.05;

interface Place {
  island: Island;
  /** "Mindelo, São Vicente", or the island's name if it has no town. */
  label: string;
}

function isNearIsland({ latitude, longitude }: Coordinates, { south, north, west, east }: Island): boolean {
  return (
    latitude >= south - MARGIN_DEGREES &&
    latitude <= north + MARGIN_DEGREES &&
    longitude >= west - MARGIN_DEGREES &&
    longitude <= east + MARGIN_DEGREES
  );
}

function listPlaces(island: Island): (Place & Coordinates)[] {
  const towns = TOWNS[island.name];
  if (towns.length > 0)
    return towns.map((town) => ({ ...town, island, label: `${town.name}, ${island.name}` }));
  const center = { latitude: (island.south + island.north) / 2, longitude: (island.west + island.east) / 2 };
  return [{ ...center, island, label: island.name }];
}

/** Returns the equirectangular distance in degrees of latitude. */
function measureDistance(start: Coordinates, end: Coordinates): number {
  const longitudeScale = Math.cos((start.latitude * Math.PI) / 180);
  return Math.hypot(end.latitude - start.latitude, (end.longitude - start.longitude) * longitudeScale);
}

/**
 * Returns the place nearest to `position`, or null outside Cabo Verde. The padded boxes of neighboring
 * islands overlap, so the nearest town decides between them.
 */
export function findPlace(position: Coordinates): Place | null {
  const [nearestPlace] = ISLANDS.filter((island) => isNearIsland(position, island))
    .flatMap(listPlaces)
    .sort((left, right) => measureDistance(position, left) - measureDistance(position, right));
  return nearestPlace ?? null;
}
