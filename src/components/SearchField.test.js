import {act, fireEvent, render, screen} from '@testing-library/react-native';
import '../i18n';
import {SearchField} from './SearchField';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const getField = () => screen.getByRole('searchbox');
const runTimers = () => act(() => jest.runOnlyPendingTimers());

/** Renders an empty field and types `texts` into it, without running a timer. */
function typeTexts(...texts) {
  const handlers = {onChangeText: jest.fn(), onSubmit: jest.fn()};
  render(<SearchField value="" placeholder="Search" {...handlers} />);
  texts.forEach(text => fireEvent.changeText(getField(), text));
  return handlers;
}

test('typed text is shown before it is searched', () => {
  const {onChangeText} = typeTexts('t');

  expect(getField()).toHaveDisplayValue('t');
  expect(onChangeText).not.toHaveBeenCalled();
});

test('keys that arrive together cause one search', () => {
  const {onChangeText} = typeTexts('t', 'to', 'tot');

  runTimers();

  expect(onChangeText.mock.calls).toEqual([['tot']]);
});

test('Enter submits text that has not been searched yet', () => {
  const {onSubmit} = typeTexts('955', '9551');

  fireEvent(getField(), 'submitEditing');

  expect(onSubmit.mock.calls).toEqual([['9551']]);
});

test('Clear discards text that has not been searched yet', () => {
  const {onChangeText} = typeTexts('tot');

  fireEvent.press(screen.getByRole('button', {name: 'Clear search'}));
  runTimers();

  expect(onChangeText.mock.calls).toEqual([['']]);
});
