import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { openTab, pressButton, setOnline, submitText } from '../support/actions';
import { createErrorResponse, createInstalledDevice, getStoredRecords } from '../support/installApi';
import { createFavorite, createStoredData } from '../support/records';
import { relaunchApp, renderApp } from '../support/renderApp';

const FAVORITES = createStoredData('favorites', [createFavorite(1)]);

async function launchInSettings(storedData = {}) {
  const device = await renderApp(createInstalledDevice(storedData));
  await openTab('Settings');
  return device;
}

async function typeFeedback(text: string): Promise<void> {
  await pressButton('Send feedback');
  await fireEvent.changeText(await screen.findByLabelText('Your message'), text);
}

const waitForMessages = ({ server }, expectedBodies) =>
  waitFor(() => expect(server.getBodies('POST /messages')).toMatchObject(expectedBodies));

test('feedback is sent once after a double tap, trimmed and without null characters', async () => {
  const device = await launchInSettings();
  await typeFeedback(' More\0 words 🙏🏽\nplease ');
  const sendButton = screen.getByRole('button', { name: 'Send' });
  await act(async () => [1, 2].forEach(() => sendButton.props.onClick({ nativeEvent: {} })));
  await waitForMessages(device, [{ kind: 'feedback', text: 'More words 🙏🏽\nplease' }]);
});

test.each([
  ['blank', ' \n'],
  ['overlong', '🙏'.repeat(2001)],
])('a %s message cannot be sent, and is not cut', async (_, text) => {
  await launchInSettings();
  await typeFeedback(text);
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByLabelText('Your message').props.value).toBe(text);
});

test('going back from a typed message asks, and Keep editing keeps it', async () => {
  await launchInSettings();
  await typeFeedback('More words');
  await pressButton('Back');
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Your message')).toHaveDisplayValue('More words');
});

test('Discard leaves without sending', async () => {
  const { server } = await launchInSettings();
  await typeFeedback('More words');
  await pressButton('Back');
  await pressButton('Discard');
  await screen.findByRole('button', { name: 'Delete my data' });
  expect(server.requests).toEqual([]);
});

test('Settings counts a message that waits for the network', async () => {
  await setOnline(await launchInSettings(), false);
  await typeFeedback('More words');
  await pressButton('Send');
  expect(await screen.findByText('1 message is waiting to be sent')).toBeOnTheScreen();
});

test('a refused message can be opened and sent again', async () => {
  const device = await launchInSettings();
  device.server.setHandler('POST /messages', () => createErrorResponse(400, 'invalid'));
  await typeFeedback('More words');
  await pressButton('Send');
  await pressButton('Open message');

  device.server.setHandler('POST /messages', () => ({ status: 201 }));
  await pressButton('Send');
  await waitForMessages(device, [{ text: 'More words' }, { text: 'More words' }]);
  await waitFor(() => expect(getStoredRecords(device, 'messages')).toEqual([]));
});

test('a suggested correction carries its translation', async () => {
  const device = await renderApp(createInstalledDevice());
  await submitText('house');
  await pressButton('Suggest a correction');
  await fireEvent.changeText(await screen.findByLabelText('How would you say it?'), 'kaza');
  await pressButton('Send');
  await waitForMessages(device, [
    {
      kind: 'translationCorrection',
      text: 'kaza',
      sourceText: 'house',
      targetText: '[santiago] house',
      dialect: 'santiago',
    },
  ]);
});

test('the confirmation says that favorites go too, and exports them without deleting', async () => {
  const device = await launchInSettings(FAVORITES);
  const shareCsvFile = jest.spyOn(device.sharing, 'shareCsvFile');
  await pressButton('Delete my data');
  expect(screen.getByText(/Your favorites, history and settings are erased/)).toBeOnTheScreen();
  await pressButton('Export favorites first');
  await pressButton('Cancel');
  expect(shareCsvFile).toHaveBeenCalledWith(expect.any(String), expect.stringContaining('source 1'));
  expect(getStoredRecords(device, 'favorites')).toHaveLength(1);
  expect(device.server.requests).toEqual([]);
});

test('Settings shows a deletion as pending, also after a relaunch, and then as completed', async () => {
  const device = await launchInSettings(FAVORITES);
  await setOnline(device, false);
  await pressButton('Delete my data');
  await pressButton('Delete');
  await screen.findByText('Your data was erased from this phone.');

  await relaunchApp(device);
  await openTab('Settings');
  await screen.findByText('Deletion pending');
  await setOnline(device, true);
  expect(await screen.findByText('Deletion completed')).toBeOnTheScreen();
});
