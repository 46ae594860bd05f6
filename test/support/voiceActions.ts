import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from './actions';
import type { Device } from './device';
import { createInstalledDevice, INSTALL_ID } from './installApi';

/** Returns the device of a user who speaks Kriolu and has agreed to the voice notice. */
export function createSpeakerDevice(storedData: Record<string, unknown> = {}): Device {
  return createInstalledDevice({
    settings: { installId: INSTALL_ID, defaultDirection: 'kea-en' },
    voiceConsent: { isGiven: true },
    ...storedData,
  });
}

export async function startListening(): Promise<void> {
  await pressButton(/^Speak (English|Kriolu)$/);
  await screen.findByText('Listening…');
}

export async function recordSpeech(): Promise<void> {
  await startListening();
  await pressButton('Stop listening');
  await screen.findByText('Did we get it right?');
}

export async function typeFix(text: string): Promise<void> {
  await pressButton('Fix it');
  await fireEvent.changeText(screen.getByLabelText('What you said'), text);
}
