import { createFakeDevice } from '../../test/createFakeDevice';
import { loadPersistedStore } from './persistedStore';

const DEFINITION = { key: 'counter', version: 1, initialState: { count: 0 } };

function incrementCount({ count }) {
  return { count: count + 1 };
}

it('applies simultaneous changes one after the other', async () => {
  const { storage } = createFakeDevice();
  const store = await loadPersistedStore(storage, DEFINITION);

  await Promise.all([store.saveState(incrementCount), store.saveState(incrementCount)]);

  expect((await loadPersistedStore(storage, DEFINITION)).getState()).toEqual({ count: 2 });
});

it('keeps its state when the write fails', async () => {
  const device = createFakeDevice();
  const store = await loadPersistedStore(device.storage, DEFINITION);
  device.setDiskFull(true);

  await expect(store.saveState(incrementCount)).rejects.toThrow('No space left');

  expect(store.getState()).toEqual({ count: 0 });
});

it('refuses a record of an unknown version instead of starting empty', async () => {
  const { storage } = createFakeDevice();
  await storage.setItem('counter', JSON.stringify({ version: 2, state: { total: 5 } }));

  await expect(loadPersistedStore(storage, DEFINITION)).rejects.toThrow('version 2, expected 1');
});
