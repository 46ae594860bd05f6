import { screen } from '@testing-library/react-native';

import { chooseDialect, submitText } from '../support/actions';
import { renderApp } from '../support/renderApp';

test('acceptance check 6: picking Fogo sends one new request and updates the output', async () => {
  const { server } = await renderApp();
  await submitText('good morning');
  await screen.findByText('[santiago] good morning');

  await chooseDialect('Fogo');

  expect(await screen.findByText('[fogo] good morning')).toBeOnTheScreen();
  expect(server.getBodies('POST /translate')).toMatchObject([
    { text: 'good morning', dialect: 'santiago' },
    { text: 'good morning', dialect: 'fogo' },
  ]);
});
