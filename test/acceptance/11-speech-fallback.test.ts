import { waitFor } from '@testing-library/react-native';

import { pressButton, setOnline, submitText } from '../support/actions';
import { createTranslationResponse } from '../support/fakeServer';
import { renderApp } from '../support/renderApp';

test("acceptance check 11: offline, the device's engine speaks with a Portuguese voice", async () => {
  const device = await renderApp();
  device.server.setHandler('POST /translate', () => createTranslationResponse('Bon dia'));
  await submitText('Good morning');
  await setOnline(device, false);

  await pressButton('Listen to the translation');

  await waitFor(() =>
    expect(device.audioOutput.sounds).toMatchObject([{ content: 'bom dia', language: 'pt', voice: 'joana' }]),
  );
  expect(device.server.getBodies('POST /speak')).toEqual([]);
});
