import {act, fireEvent, render, screen} from '@testing-library/react-native';
import '../i18n';
import {SearchField} from './SearchField';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const getField = () => screen.getByRole('searchbox');
const submitText = text =>
  fireEvent(getField(), 'submitEditing', {nativeEvent: {text}});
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

test('Enter submits keys that have not been rendered yet', () => {
  const {onSubmit} = typeTexts('SKU-12');

  act(() => {
    fireEvent.changeText(getField(), 'SKU-123');
    submitText('SKU-123');
  });

  expect(onSubmit.mock.calls).toEqual([['SKU-123']]);
});

test('a second Enter does not submit the same code again', () => {
  const {onSubmit} = typeTexts('9551');

  submitText('9551');
  submitText('9551');

  expect(onSubmit).toHaveBeenCalledTimes(1);
});

test('Enter submits unchanged text again after a blur', () => {
  const {onSubmit} = typeTexts('tote');
  submitText('tote');

  fireEvent(getField(), 'blur');
  submitText('tote');

  expect(onSubmit).toHaveBeenCalledTimes(2);
});

test('Clear discards text that has not been searched yet', () => {
  const {onChangeText} = typeTexts('tot');

  fireEvent.press(screen.getByRole('button', {name: 'Clear search'}));
  runTimers();

  expect(onChangeText.mock.calls).toEqual([['']]);
});
