import {act, renderHook} from '@testing-library/react-native';
import {useIsStableFor} from './useIsStableFor';

const DURATION_MS = 200;

const renderHookWithValue = initialProps =>
  renderHook(value => useIsStableFor(value, DURATION_MS), {initialProps});
const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTime(durationMs));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [true, DURATION_MS - 1, false],
  [true, DURATION_MS, true],
  [false, DURATION_MS, false],
])('%j after %d ms gives %j', (value, elapsedMs, expected) => {
  const {result} = renderHookWithValue(value);

  advanceTime(elapsedMs);

  expect(result.current).toBe(expected);
});

test('a value that returns restarts the duration', () => {
  const {result, rerender} = renderHookWithValue(true);
  advanceTime(DURATION_MS);

  rerender(false);
  rerender(true);

  expect(result.current).toBe(false);
});
