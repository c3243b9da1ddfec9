import {MemoryStorage} from '../../../dev/standIns/MemoryStorage';
import {JsonStorage} from '../storage/JsonStorage';
import {Clock} from './Clock';

const SERVER_TIME = '2027-01-10T08:00:00.000Z';

function createClock(storage, getDeviceTime) {
  return new Clock(new JsonStorage(storage, ''), getDeviceTime);
}

test('a wrong phone clock is corrected, also after a restart', async () => {
  const storage = new MemoryStorage();
  const getDeviceTime = () => Date.parse('2026-03-01T00:00:00Z');
  await createClock(storage, getDeviceTime).measureOffset(async () => ({
    serverTime: SERVER_TIME,
  }));

  const restartedClock = createClock(storage, getDeviceTime);
  await restartedClock.load();

  expect(restartedClock.getCurrentTime()).toBe(SERVER_TIME);
});

test('a slow response does not shift a correct clock', async () => {
  let deviceTime = Date.parse(SERVER_TIME);
  const clock = createClock(new MemoryStorage(), () => deviceTime);

  await clock.measureOffset(async () => {
    deviceTime += 10_000;
    return {serverTime: SERVER_TIME};
  });

  expect(clock.offsetMs).toBe(0);
});
