import { screen } from '@testing-library/react-native';

import { createDevice, type Device } from './device';

export const MINDELO = { latitude: 16.886, longitude: -24.988 };
export const LISBON = { latitude: 38.722, longitude: -9.139 };

/** Returns a phone in Mindelo that has granted the location permission, unless `fields` says otherwise. */
export function createLocatedDevice(fields: Partial<Device['location']> = {}, storedData = {}): Device {
  const device = createDevice(storedData);
  Object.assign(device.location, { permission: 'granted', position: MINDELO }, fields);
  return device;
}

export function findDialectChip(name: string) {
  return screen.findByRole('button', { name });
}
