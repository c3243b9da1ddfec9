import fc from 'fast-check';
import {makeOptional, nameField} from './fields';
import {MAX_NAME_LENGTH} from './limits';

const getErrorCode = text => nameField.validate(text).error?.details[0].type;

test.each(['', ' \n', '\0', '\0 \0', '\ud83d', '\ufeff\u3000\udc00'])(
  'the name %j, which the server cleans to nothing, is refused as empty',
  text => {
    expect(getErrorCode(text)).toBe('string.empty');
  },
);

test('an optional field gives null for text that is blank once cleaned', () => {
  expect(makeOptional(nameField).validate(' \0 ')).toEqual({value: null});
});

test('cleaning keeps surrogate pairs and inner whitespace', () => {
  expect(nameField.validate(' Kopi\0  😀\ud83d ').value).toBe('Kopi  😀');
});

test('a name past the limit is refused', () => {
  expect(getErrorCode('a'.repeat(MAX_NAME_LENGTH + 1))).toBe('string.max');
});

test("an accepted name is within the server's limit and needs no cleaning", () => {
  const unit = fc.constantFrom(...'a \n\0\x1c\x85\ufeff😀', '\ud83d', '\ude00');
  const texts = fc.string({unit, maxLength: 2 * MAX_NAME_LENGTH, size: 'max'});
  fc.assert(
    fc.property(texts, text => {
      const {value, error} = nameField.validate(text);
      fc.pre(!error);
      expect([...value].length).toBeLessThanOrEqual(MAX_NAME_LENGTH);
      expect(value).not.toContain('\0');
      expect(Buffer.from(value).toString().trim()).toBe(value);
    }),
  );
});
