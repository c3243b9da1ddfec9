import NetInfo from '@react-native-community/netinfo';

import {appState} from './appState';
import {createNetwork} from './network';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
  refresh: jest.fn(),
}));
jest.mock('./appState');

const API_URL = 'https://api.example.com';

function subscribeToNetwork() {
  const values = [];
  const unsubscribe = createNetwork(API_URL).subscribe(isConnected =>
    values.push(isConnected),
  );
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  return {values, emitState, unsubscribe};
}

beforeEach(() => {
  jest.resetAllMocks();
  appState.subscribe.mockReturnValue(jest.fn());
});

test('reachability is a GET of /health that returns 200', async () => {
  createNetwork(API_URL);

  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration).toMatchObject({
    reachabilityUrl: `${API_URL}/health`,
    reachabilityMethod: 'GET',
  });
  expect(await configuration.reachabilityTest({status: 200})).toBe(true);
  expect(await configuration.reachabilityTest({status: 503})).toBe(false);
});

test('the listener is not called before the phone reports a state', () => {
  expect(subscribeToNetwork().values).toEqual([]);
});

test('the listener receives a known state synchronously', () => {
  NetInfo.addEventListener.mockImplementation(emitState =>
    emitState({isConnected: false, isInternetReachable: false}),
  );

  expect(subscribeToNetwork().values).toEqual([false]);
});

test('a network that cannot reach the server counts as disconnected', () => {
  const {values, emitState} = subscribeToNetwork();

  emitState({isConnected: true, isInternetReachable: false});

  expect(values).toEqual([false]);
});

test('an unchanged value is not repeated', () => {
  const {values, emitState} = subscribeToNetwork();

  emitState({isConnected: true, isInternetReachable: null});
  emitState({isConnected: true, isInternetReachable: true});

  expect(values).toEqual([true]);
});

test('the state is read again when the app resumes', () => {
  subscribeToNetwork();
  const [emitIsActive] = appState.subscribe.mock.lastCall;

  emitIsActive(false);
  emitIsActive(true);

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test('unsubscribe removes the native listener', () => {
  const removeListener = jest.fn();
  NetInfo.addEventListener.mockReturnValue(removeListener);

  subscribeToNetwork().unsubscribe();

  expect(removeListener).toHaveBeenCalled();
});
