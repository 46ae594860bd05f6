import { act, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '../../src/App';
import { createDevice, type Device } from './device';

/** Launches the real app on `device`, and resolves once its first screen shows. */
export async function renderApp(device: Device = createDevice()): Promise<Device> {
  await render(<App services={device} />);
  await waitFor(() => expect(screen.queryAllByRole('button')).not.toHaveLength(0));
  return device;
}

/** Closes the app and launches it again, with nothing but the device's storage in common. */
export async function relaunchApp(device: Device): Promise<void> {
  await act(async () => undefined);
  await screen.unmount();
  await renderApp(device);
}
