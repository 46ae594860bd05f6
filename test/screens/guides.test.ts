import { fireEvent, screen, within } from '@testing-library/react-native';

import { listLessons, listPhrases } from '../../src/guides/guides';
import { getWordOfTheDay } from '../../src/guides/wordOfTheDay';
import { chooseDialect, openTab, pressButton } from '../support/actions';
import { createDevice, loadStores } from '../support/device';
import { relaunchApp, renderApp } from '../support/renderApp';

const [firstLesson, secondLesson] = listLessons('tereza');
const phrases = listPhrases(firstLesson.id);
const sharedPhrase = phrases.find(({ kriolu }) => kriolu.barlavento === kriolu.santiago);
const distinctPhrase = phrases.find(({ kriolu, note }) => note && kriolu.barlavento !== kriolu.santiago);
const getRow = (phrase) => within(screen.getByTestId(phrase.id));

async function openGuides() {
  await openTab('Guides');
  await screen.findByTestId('word-of-the-day');
}

async function renderGuide(storedData = {}) {
  const device = await renderApp(createDevice(storedData));
  await openGuides();
  await pressButton(/^Tereza/);
  return device;
}

async function gradeCard(grade) {
  await fireEvent.press(screen.getByLabelText('Show answer'));
  await fireEvent.press(screen.getByLabelText(grade));
}

async function renderFavoritesPractice() {
  const favorite = {
    id: 'one',
    kind: 'translation',
    refId: 'one',
    snapshotSource: 'Tud dret?',
    snapshotTarget: 'All right?',
    sourceLang: 'kea',
    dialect: 'barlavento',
    createdAt: '2027-01-01T10:00:00.000Z',
  };
  await renderApp(createDevice({ 'favorites/one': favorite }));
  await openTab('Favorites');
  await pressButton(/^Practice/);
}

test('the word of the day shows with its example', async () => {
  await renderApp();
  await openGuides();
  const { kriolu, example } = getWordOfTheDay(new Date());
  expect(screen.getByRole('button', { name: `Listen to ${kriolu.santiago}` })).toBeOnTheScreen();
  expect(screen.getByText(example.kriolu)).toBeOnTheScreen();
});

test('a guide opens on its first lesson, with the introduction and the notes', async () => {
  await renderGuide();
  expect(screen.getByText(firstLesson.introduction)).toBeOnTheScreen();
  expect(getRow(distinctPhrase).getByText(distinctPhrase.note)).toBeOnTheScreen();
});

test.each([
  ['its tab', () => openTab(`Lesson 2: ${secondLesson.title}`)],
  ['Next', () => pressButton(`Next: ${secondLesson.title}`)],
])('the second lesson opens from %s', async (_, openLesson) => {
  await renderGuide();
  await openLesson();
  expect(screen.getByText(secondLesson.introduction)).toBeOnTheScreen();
});

test('phrases follow a change of dialect', async () => {
  await renderGuide();
  await chooseDialect('Barlavento');
  expect(await screen.findByText(distinctPhrase.kriolu.barlavento)).toBeOnTheScreen();
});

test('only a phrase without a form of its own says Same as Santiago', async () => {
  await renderGuide({ dialect: { current: 'barlavento' } });
  expect(getRow(sharedPhrase).getByText('Same as Santiago')).toBeOnTheScreen();
  expect(getRow(distinctPhrase).queryByText('Same as Santiago')).toBeNull();
});

test('the star saves a phrase in the current dialect', async () => {
  const device = await renderGuide({ dialect: { current: 'barlavento' } });
  await fireEvent.press(getRow(distinctPhrase).getByLabelText('Add to favorites'));
  expect((await loadStores(device)).favorites.getState().records).toMatchObject([
    { refId: distinctPhrase.id, snapshotTarget: distinctPhrase.kriolu.barlavento, dialect: 'barlavento' },
  ]);
});

test('a phrase saved in another dialect reopens in that dialect with its star', async () => {
  await renderGuide({ dialect: { current: 'barlavento' } });
  await fireEvent.press(getRow(distinctPhrase).getByLabelText('Add to favorites'));
  await pressButton('Back');
  await chooseDialect('Santiago');
  await openTab('Favorites');

  await fireEvent.press(await screen.findByText(distinctPhrase.kriolu.barlavento));

  expect(await screen.findByText('Shown in Barlavento, as you saved it.')).toBeOnTheScreen();
  expect(getRow(distinctPhrase).getByLabelText('Remove from favorites')).toBeOnTheScreen();
});

test('after a finished round and a relaunch, the guide resumes at the next lesson', async () => {
  const device = await renderGuide();
  await pressButton('Practice this lesson');
  for (let index = 0; index < phrases.length; index += 1) await gradeCard('Got it');

  await relaunchApp(device);
  await openGuides();
  await pressButton(/^Tereza.*1 of \d+ practiced/);

  expect(screen.getByText(secondLesson.introduction)).toBeOnTheScreen();
});

test('practice hides the answer until it is revealed', async () => {
  await renderFavoritesPractice();
  expect(screen.getByTestId('flashcard-en')).toHaveTextContent('All right?');
  expect(screen.queryByTestId('flashcard-kea')).toBeNull();
  await pressButton('Show answer');
  expect(screen.getByTestId('flashcard-kea')).toHaveTextContent('Tud dret?');
});

test('practice can show the Kriolu side first', async () => {
  await renderFavoritesPractice();
  await pressButton('Show Kriolu first');
  expect(screen.getByTestId('flashcard-kea')).toBeOnTheScreen();
  expect(screen.queryByTestId('flashcard-en')).toBeNull();
});

test('a missed card comes back and does not count as a first try', async () => {
  await renderFavoritesPractice();
  await gradeCard('Not yet');
  expect(screen.getByText('One more try')).toBeOnTheScreen();
  await gradeCard('Got it');
  expect(screen.getByText('You knew 0 of 1 on the first try.')).toBeOnTheScreen();
});

test('Practice again starts a new round', async () => {
  await renderFavoritesPractice();
  await gradeCard('Got it');
  await pressButton('Practice again');
  expect(screen.getByText('0 of 1')).toBeOnTheScreen();
});
