import {act, renderHook} from '@testing-library/react-native';
import {useHasLasted} from './useHasLasted';

const DURATION_MS = 200;

const renderWith = initialProps =>
  renderHook(value => useHasLasted(value, DURATION_MS), {initialProps});
const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTime(durationMs));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [true, DURATION_MS - 1, false],
  [true, DURATION_MS, true],
  [false, DURATION_MS, false],
])('%j after %d ms gives %j', (value, elapsedMs, expected) => {
  const {result} = renderWith(value);

  advanceTime(elapsedMs);

  expect(result.current).toBe(expected);
});

test('a value that returns must last again', () => {
  const {result, rerender} = renderWith(true);
  advanceTime(DURATION_MS);

  rerender(false);
  rerender(true);

  expect(result.current).toBe(false);
});
