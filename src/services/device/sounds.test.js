import Sound from 'react-native-sound';

import {playBundledSound} from './sounds';

jest.mock('react-native-sound', () =>
  Object.assign(jest.fn(), {MAIN_BUNDLE: '/bundle', setCategory: jest.fn()}),
);

function mockPlayer(loadError) {
  const player = {play: jest.fn(onEnd => onEnd(true)), release: jest.fn()};
  Sound.mockImplementation((fileName, basePath, onLoad) => {
    Promise.resolve(loadError).then(onLoad);
    return player;
  });
  return player;
}

test('the named file plays from the main bundle', async () => {
  const player = mockPlayer(null);

  await playBundledSound('gamelan');

  expect(Sound).toHaveBeenLastCalledWith(
    'gamelan.wav',
    '/bundle',
    expect.any(Function),
  );
  expect(player.play).toHaveBeenCalled();
});

test('the player is released after playback', async () => {
  const player = mockPlayer(null);

  await playBundledSound('gamelan');

  expect(player.release).toHaveBeenCalled();
});

test('a load error rejects', async () => {
  mockPlayer({code: -1, message: 'resource not found'});

  await expect(playBundledSound('missing')).rejects.toThrow('Sound missing');
});
