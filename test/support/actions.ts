import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import type { Device } from './device';

export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

export async function pressRadio(name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function setOnline(device: Device, isOnline: boolean): Promise<void> {
  await act(async () => device.connectivity.setOnline(isOnline));
}

/** Notifies every listener that is still subscribed. The preset's AppState mock emits nothing itself. */
export async function setAppState(state: AppStateStatus): Promise<void> {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter((_, index) => results[index].value.remove.mock.calls.length === 0);
  await act(async () => activeCalls.forEach(([, listener]) => listener(state)));
}

export function getInput() {
  return screen.getByLabelText('Text to translate');
}

export async function typeInput(text: string): Promise<void> {
  await fireEvent.changeText(getInput(), text);
}

export async function submitText(text: string): Promise<void> {
  await typeInput(text);
  await pressButton('Translate');
}

export async function openDialectPicker(): Promise<void> {
  await pressButton(/\((default|auto|manual)\)$/);
}

export async function chooseDialect(name: string): Promise<void> {
  await openDialectPicker();
  await pressRadio(name);
}

export async function openTab(name: string): Promise<void> {
  await fireEvent.press(await screen.findByRole('tab', { name }));
}

/** Runs a row's Delete action, as a screen reader does. */
export async function deleteRow(row: ReturnType<typeof screen.getByRole>): Promise<void> {
  await fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
}
