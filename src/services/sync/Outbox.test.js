import {MemoryStorage} from '../../../dev/standIns/MemoryStorage';
import {JsonStorage} from '../storage/JsonStorage';
import {Outbox} from './Outbox';

const change = {id: 'a', type: 'createOrder', orderId: 'a', payload: {}};

async function openOutbox(storage) {
  const outbox = new Outbox(new JsonStorage(storage, ''));
  await outbox.load();
  return outbox;
}

test('an entry is stored under its own key with a format version', async () => {
  const storage = new MemoryStorage();

  await (await openOutbox(storage)).add([change]);

  expect(JSON.parse(storage.values.get('outbox/a'))).toEqual({
    formatVersion: 1,
    value: {...change, sequenceNumber: 1},
  });
});

test.each([
  ['damaged JSON', '{"formatVersion":1,"val'],
  ['a later format', JSON.stringify({formatVersion: 2, value: change})],
  [
    'an unknown type',
    JSON.stringify({formatVersion: 1, value: {...change, type: 'splitOrder'}}),
  ],
])('an entry with %s is kept and reported', async (_, text) => {
  const storage = new MemoryStorage();
  storage.values.set('outbox/unreadable', text);

  const outbox = await openOutbox(storage);
  await outbox.add([change]);
  await outbox.remove(outbox.entries);

  expect(outbox.unreadableKeys).toEqual(['outbox/unreadable']);
  expect(storage.values.get('outbox/unreadable')).toBe(text);
});
