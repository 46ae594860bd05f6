import type { Dialect } from './dialects';

export interface Coordinates {
  latitude: number;
  longitude: number;
}

/** Bounding boxes in degrees, from coastlines © OpenStreetMap contributors (ODbL). */
export const ISLANDS = [
  { name: 'Santo Antão', dialect: 'barlavento', south: 16.906, north: 17.205, west: -25.361, east: -24.963 },
  { name: 'São Vicente', dialect: 'barlavento', south: 16.777, north: 16.922, west: -25.086, east: -24.859 },
  { name: 'Santa Luzia', dialect: 'barlavento', south: 16.737, north: 16.806, west: -24.791, east: -24.683 },
  { name: 'São Nicolau', dialect: 'barlavento', south: 16.479, north: 16.681, west: -24.427, east: -24.008 },
  { name: 'Sal', dialect: 'barlavento', south: 16.585, north: 16.856, west: -22.994, east: -22.872 },
  { name: 'Boa Vista', dialect: 'barlavento', south: 15.968, north: 16.231, west: -22.966, east: -22.669 },
  { name: 'Maio', dialect: 'santiago', south: 15.117, north: 15.338, west: -23.234, east: -23.088 },
  { name: 'Santiago', dialect: 'santiago', south: 14.9, north: 15.34, west: -23.782, east: -23.428 },
  { name: 'Fogo', dialect: 'fogo', south: 14.812, north: 15.052, west: -24.504, east: -24.278 },
  { name: 'Brava', dialect: 'fogo', south: 14.803, north: 14.9, west: -24.749, east: -24.665 },
] as const satisfies readonly ({ name: string; dialect: Dialect } & Record<string, unknown>)[];

export type Island = (typeof ISLANDS)[number];

export type IslandName = Island['name'];
