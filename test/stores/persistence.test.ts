import fc from 'fast-check';
import { z } from 'zod';

import { createStorageStandIn } from '../../dev/standIns/storage';
import { createCollectionStore } from '../../src/stores/persistence/collectionStore';
import { createPersistence } from '../../src/stores/persistence/persistence';
import { createValueStore } from '../../src/stores/persistence/valueStore';
import { createDevice, loadStores } from '../support/device';

const noteSchema = z.object({ id: z.string(), createdAt: z.string(), text: z.string() });
const createNote = (day: number, text = 'text') => ({
  id: `note-${day}`,
  createdAt: new Date(Date.UTC(2026, 0, day)).toISOString(),
  text,
});

function createFixture(storage = createStorageStandIn(), collectionOptions = {}) {
  const onWriteError = jest.fn();
  const persistence = createPersistence(storage, onWriteError);
  const notes = createCollectionStore(persistence, {
    name: 'notes',
    schema: noteSchema,
    ...collectionOptions,
  });
  const profile = createValueStore(persistence, {
    name: 'profile',
    schema: z.object({ name: z.string(), age: z.number() }),
    createDefaults: () => ({ name: '', age: 0 }),
  });
  return { storage, persistence, notes, profile, onWriteError };
}

async function loadFixture(storage?, collectionOptions?) {
  const fixture = createFixture(storage, collectionOptions);
  await fixture.persistence.load();
  await fixture.persistence.flush();
  return fixture;
}

async function reloadFixture({ persistence, storage }, collectionOptions?) {
  await persistence.flush();
  return loadFixture(storage, collectionOptions);
}

const getIds = ({ notes }) => notes.getState().records.map(({ id }) => id);

describe('collection', () => {
  test('records load newest first', async () => {
    const fixture = await loadFixture();
    [2, 3, 1].forEach((day) => fixture.notes.put(createNote(day)));
    expect(getIds(await reloadFixture(fixture))).toEqual(['note-3', 'note-2', 'note-1']);
  });

  test.each(['{"version":1,"da', 'null', '{"version":1,"data":{"id":7}}'])(
    'the corrupt row %s discards no other record',
    async (row) => {
      const fixture = await loadFixture();
      fixture.notes.put(createNote(1));
      fixture.storage.rows.set('notes/corrupt', row);
      expect(getIds(await reloadFixture(fixture))).toEqual(['note-1']);
    },
  );

  test('changes made before loading finishes are merged with the stored records', async () => {
    const first = await loadFixture();
    [1, 2].forEach((day) => first.notes.put(createNote(day)));
    await first.persistence.flush();
    const second = createFixture(first.storage);

    const loading = second.persistence.load();
    second.notes.put(createNote(3));
    second.notes.remove('note-1');
    await loading;

    expect(getIds(await reloadFixture(second))).toEqual(['note-3', 'note-2']);
  });

  test('a row is migrated from its own version only', async () => {
    const migrations = [(note) => ({ ...note, text: `${note.text} migrated` })];
    const first = await loadFixture();
    first.notes.put(createNote(1, 'old'));
    const second = await reloadFixture(first, { migrations });
    second.notes.put(createNote(2, 'new'));

    const { notes } = await reloadFixture(second, { migrations });

    expect(notes.getState().records.map(({ text }) => text)).toEqual(['new', 'old migrated']);
  });

  test('the oldest records beyond maxRecordCount are deleted from storage', async () => {
    const fixture = await loadFixture(undefined, { maxRecordCount: 2 });
    [1, 2, 3].forEach((day) => fixture.notes.put(createNote(day)));
    expect(getIds(await reloadFixture(fixture))).toEqual(['note-3', 'note-2']);
  });

  test('adding a record writes one row', async () => {
    const { notes, persistence, storage } = await loadFixture();
    [1, 2].forEach((day) => notes.put(createNote(day)));
    await persistence.flush();
    const multiSet = jest.spyOn(storage, 'multiSet');
    notes.put(createNote(3));
    await persistence.flush();
    expect(multiSet.mock.calls).toEqual([[[['notes/note-3', expect.any(String)]]]]);
  });

  test('storage matches memory after any sequence of changes and failed writes', async () => {
    const step = fc.record({
      day: fc.integer({ min: 1, max: 5 }),
      text: fc.option(fc.string()),
      fails: fc.boolean(),
    });
    const property = fc.asyncProperty(fc.array(step), async (steps) => {
      const fixture = await loadFixture();
      for (const { day, text, fails } of steps) {
        fixture.storage.failures.write = fails;
        if (text === null) fixture.notes.remove(`note-${day}`);
        else fixture.notes.put(createNote(day, text));
        await Promise.resolve();
      }
      fixture.storage.failures.write = false;
      expect((await reloadFixture(fixture)).notes.getState()).toEqual(fixture.notes.getState());
    });
    await fc.assert(property, { seed: 1 });
  });
});

describe('value', () => {
  test('an invalid field takes its default and the other fields load', async () => {
    const { profile } = await loadFixture(createDevice({ profile: { name: 'Ana', age: 'old' } }).storage);
    expect(profile.getState()).toEqual({ name: 'Ana', age: 0 });
  });

  test('a change made before loading finishes is merged with the stored fields', async () => {
    const fixture = createFixture(createDevice({ profile: { name: 'Ana', age: 30 } }).storage);
    const loading = fixture.persistence.load();
    fixture.profile.update({ age: 31 });
    await loading;
    expect((await reloadFixture(fixture)).profile.getState()).toEqual({ name: 'Ana', age: 31 });
  });

  test('the installId stays the same across launches', async () => {
    const device = createDevice();
    const first = await loadStores(device);
    await first.persistence.flush();
    const second = await loadStores(device);
    expect(second.settings.getState().installId).toBe(first.settings.getState().installId);
  });
});

test('a failed write is reported', async () => {
  const { notes, persistence, storage, onWriteError } = await loadFixture();
  storage.failures.write = true;
  notes.put(createNote(1));
  expect(await persistence.flush()).toBe(false);
  expect(onWriteError).toHaveBeenCalled();
});

describe('reset', () => {
  test('erases values, records and corrupt rows', async () => {
    const device = createDevice({
      profile: { name: 'Ana' },
      'notes/note-1': createNote(1),
      'notes/corrupt': 7,
    });
    const fixture = await loadFixture(device.storage);
    await fixture.persistence.reset();
    expect([...device.storage.rows.keys()].filter((key) => key.startsWith('notes/'))).toEqual([]);
    expect((await reloadFixture(fixture)).profile.getState().name).toBe('');
  });

  test('keeps a store that is marked as retained', async () => {
    const fixture = await loadFixture(undefined, { isRetainedOnReset: true });
    fixture.notes.put(createNote(1));
    await fixture.persistence.reset();
    expect(getIds(await reloadFixture(fixture))).toEqual(['note-1']);
  });
});
