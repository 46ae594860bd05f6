import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard } from 'react-native';

import {
  chooseDialect,
  getInput,
  pressButton,
  pressRadio,
  setOnline,
  submitText,
  typeInput,
} from '../support/actions';
import { createDevice } from '../support/device';
import { createTranslationResponse, respondNever, respondWithEcho } from '../support/fakeServer';
import { relaunchApp, renderApp } from '../support/renderApp';

const ROUTE = 'POST /translate';

describe('input', () => {
  test('Translate is disabled while the input is blank', async () => {
    await renderApp();
    await typeInput(' \n ');
    expect(screen.getByRole('button', { name: 'Translate' })).toBeDisabled();
  });

  test('a paste is cut at 500 code points, before an emoji that does not fit', async () => {
    await renderApp();
    await typeInput(`${'😀'.repeat(499)}🙏🏽`);
    expect(getInput()).toHaveDisplayValue('😀'.repeat(499));
    expect(screen.getByText('499 / 500')).toBeOnTheScreen();
  });

  test('Clear empties the input and removes the result', async () => {
    await renderApp();
    await submitText('fish');
    await pressButton('Clear text');
    expect(getInput()).toHaveDisplayValue('');
    expect(screen.queryByText('[santiago] fish')).toBeNull();
  });

  test('an example phrase is translated in one tap', async () => {
    await renderApp();
    await pressButton('Where is the market?');
    expect(await screen.findByText('[santiago] Where is the market?')).toBeOnTheScreen();
  });

  test('the stored default direction applies at launch', async () => {
    await renderApp(createDevice({ settings: { defaultDirection: 'kea-en' } }));
    expect(screen.getByPlaceholderText('Type or paste Kriolu')).toBeOnTheScreen();
  });
});

describe('result', () => {
  test('translating dismisses the keyboard', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    await renderApp();
    await submitText('fish');
    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test('the result is announced to a screen reader', async () => {
    await renderApp();
    await submitText('bread');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('[santiago] bread');
  });

  test('a result is marked as earlier once the input changes', async () => {
    await renderApp();
    await submitText('fish');
    await typeInput('fish and rice');
    expect(screen.getByText('Translation of your earlier text')).toBeOnTheScreen();
  });

  test('Copy puts the result on the clipboard and confirms it', async () => {
    const { clipboard } = await renderApp();
    await submitText('fish');
    await pressButton('Copy translation');
    expect(await screen.findByText('Copied')).toBeOnTheScreen();
    expect(clipboard.copiedTexts).toEqual(['[santiago] fish']);
  });

  test('Share passes the result to the share sheet', async () => {
    const { sharing } = await renderApp();
    await submitText('fish');
    await pressButton('Share translation');
    expect(sharing.sharedTexts).toEqual(['[santiago] fish']);
  });

  test('the large-text view shows the result with its source', async () => {
    await renderApp();
    await submitText('fish');
    await pressButton('Show in large text');
    expect(await screen.findByText('fish')).toBeOnTheScreen();
    expect(screen.getByText('[santiago] fish')).toHaveStyle({ fontFamily: 'Inter_800ExtraBold' });
  });

  test('guessed and unknown words are named', async () => {
    const { server } = await renderApp();
    const fields = { guessedWords: ['nation'], unknownWords: ['R&D', 'kiosk'] };
    server.setHandler(ROUTE, () => createTranslationResponse('nason R&D kiosk', fields));
    await submitText('nation R&D kiosk');
    expect(await screen.findByText(/We guessed this word: nation/)).toBeOnTheScreen();
    expect(screen.getByText(/these words yet: R&D, kiosk/)).toBeOnTheScreen();
  });
});

describe('addressee', () => {
  const respondWithAddressee = ({ body }) =>
    createTranslationResponse(`[${body.addressee}]`, { hasAddressee: true });

  test('the control is hidden when the sentence addresses nobody', async () => {
    await renderApp();
    await submitText('fish');
    expect(screen.queryByText('Speaking to')).toBeNull();
  });

  test('choosing an addressee translates again for that addressee', async () => {
    const { server } = await renderApp();
    server.setHandler(ROUTE, respondWithAddressee);
    await submitText('How are you?');
    await pressRadio('nha, Older woman');
    expect(await screen.findByText('[elderWoman]')).toBeOnTheScreen();
  });

  test('Barlavento labels the choices with its own pronouns', async () => {
    const { server } = await renderApp(createDevice({ dialect: { current: 'barlavento' } }));
    server.setHandler(ROUTE, respondWithAddressee);
    await submitText('How are you?');
    expect(await screen.findByRole('radio', { name: 'bzot, Group' })).toBeOnTheScreen();
  });
});

describe('failures', () => {
  test('a request is pending for 15 seconds, then fails', async () => {
    const { server } = await renderApp();
    server.setHandler(ROUTE, respondNever);
    await typeInput('fish');
    jest.useFakeTimers();
    await pressButton('Translate');

    await act(() => jest.advanceTimersByTimeAsync(14_900));
    expect(screen.getByRole('progressbar', { name: 'Translating' })).toBeOnTheScreen();
    await act(() => jest.advanceTimersByTimeAsync(100));
    expect(screen.getByText('The server took too long to answer.')).toBeOnTheScreen();
  });

  test('Retry after a server error shows the result', async () => {
    const { server } = await renderApp();
    server.setHandler(ROUTE, () => ({ status: 500 }));
    await submitText('fish');
    server.setHandler(ROUTE, respondWithEcho);
    await pressButton('Retry');
    expect(await screen.findByText('[santiago] fish')).toBeOnTheScreen();
  });

  test('going offline disables Translate and says why', async () => {
    const device = await renderApp();
    await typeInput('fish');
    await setOnline(device, false);
    expect(screen.getByRole('button', { name: 'Translate' })).toBeDisabled();
    expect(screen.getByText('Translation needs internet — try the dictionary')).toBeOnTheScreen();
  });
});

test('a chosen dialect is shown as manual after a relaunch', async () => {
  const device = await renderApp();
  await chooseDialect('Fogo');
  await relaunchApp(device);
  expect(screen.getByRole('button', { name: 'Fogo (manual)' })).toBeOnTheScreen();
});
