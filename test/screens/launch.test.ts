import { openDictionary } from '../support/dictionary';
import { renderApp } from '../support/renderApp';

const mockEvaluatedFiles = [];
function mockEvaluateFile(name) {
  mockEvaluatedFiles.push(name);
  return jest.requireActual(`../../assets/data/${name}.json`);
}
jest.mock('../../assets/data/dictionary.json', () => mockEvaluateFile('dictionary'));
jest.mock('../../assets/data/search-index.json', () => mockEvaluateFile('search-index'));
jest.mock('../../assets/data/guides.json', () => mockEvaluateFile('guides'));

test('the bundled data is evaluated on first use, not at launch', async () => {
  await renderApp();
  expect(mockEvaluatedFiles).toEqual([]);

  await openDictionary();
  expect(mockEvaluatedFiles).toEqual(['dictionary', 'search-index']);
});
