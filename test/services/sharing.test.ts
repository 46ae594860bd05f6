import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deviceSharing } from '../../src/services/sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

test('shareCsvFile passes the file with the CSV type of both platforms', async () => {
  await deviceSharing.shareCsvFile('favorites.csv', 'content');
  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/^file:.*\/favorites\.csv$/), {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  });
});

test('shareCsvFile replaces the content of an earlier export', async () => {
  await deviceSharing.shareCsvFile('favorites.csv', 'an earlier, longer export');
  await deviceSharing.shareCsvFile('favorites.csv', 'óia');
  expect(await getSharedFile().text()).toBe('óia');
});

test('deleteSharedFiles deletes the export and is idempotent', async () => {
  await deviceSharing.shareCsvFile('favorites.csv', 'content');
  deviceSharing.deleteSharedFiles();
  deviceSharing.deleteSharedFiles();
  expect(getSharedFile().exists).toBe(false);
});
