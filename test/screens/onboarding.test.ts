import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { pressButton } from '../support/actions';
import { createLocatedDevice, findDialectChip } from '../support/location';
import { relaunchApp, renderApp } from '../support/renderApp';

function renderFirstLaunch(fields = {}) {
  return renderApp(
    createLocatedDevice({ permission: 'undetermined', ...fields }, { onboarding: { isComplete: false } }),
  );
}

test('Next goes through three cards without a permission prompt', async () => {
  const { location } = await renderFirstLaunch();
  expect(screen.getByRole('heading')).toHaveTextContent('Say it in Kriolu');
  await pressButton('Next');
  expect(screen.getByRole('heading')).toHaveTextContent('A pocket dictionary');
  await pressButton('Next');
  expect(screen.getByRole('heading')).toHaveTextContent('Speak like the island');
  expect(location.promptCount).toBe(0);
});

async function scrollToPage(pageOffset) {
  const { width, height } = Dimensions.get('window');
  await fireEvent.scroll(screen.getByTestId('onboarding-pages'), {
    nativeEvent: {
      contentOffset: { x: pageOffset * width, y: 0 },
      contentSize: { width: 3 * width, height },
      layoutMeasurement: { width, height },
    },
  });
}

test('swiping past the last card keeps it current', async () => {
  await renderFirstLaunch();
  await scrollToPage(2.6);
  expect(screen.getByLabelText('Page 3 of 3')).toBeOnTheScreen();
});

test('the first frames of the scroll that Next starts do not undo it', async () => {
  await renderFirstLaunch();
  await pressButton('Next');
  await scrollToPage(0.1);
  expect(screen.getByLabelText('Page 2 of 3')).toBeOnTheScreen();
});

test('Allow opens Translate with the local dialect', async () => {
  await renderFirstLaunch();
  await pressButton('Skip');
  await pressButton('Allow');
  expect(await findDialectChip('Barlavento (auto)')).toBeOnTheScreen();
});

test.each([
  ['a denied prompt', { promptAnswer: 'blocked' }],
  ['a failed prompt', { requestPermission: () => Promise.reject(new Error('No activity.')) }],
])('%s opens Translate with Santiago', async (_, fields) => {
  await renderFirstLaunch(fields);
  await pressButton('Skip');
  await pressButton('Allow');
  expect(await findDialectChip('Santiago (default)')).toBeOnTheScreen();
});

test('after Not now, the next launch shows neither the cards nor a prompt', async () => {
  const device = await renderFirstLaunch();
  await pressButton('Skip');
  await pressButton('Not now');

  await relaunchApp(device);

  expect(await findDialectChip('Santiago (default)')).toBeOnTheScreen();
  expect(device.location.promptCount).toBe(0);
});
