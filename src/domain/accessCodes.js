// The single-use codes of invites and password resets.
import Joi from 'joi';

const CODE_LENGTH = 8;

/** Accepts any letter case and separators, as the server does, and converts to the bare code. */
export const accessCodeField = Joi.string().custom((text, helpers) => {
  const code = text.normalize('NFKC').replace(/[\W_]/g, '').toUpperCase();
  return code.length === CODE_LENGTH
    ? code
    : helpers.error('accessCode.length');
});

/** Returns `K7M2 QX9D`. */
export function formatAccessCode(code) {
  return `${code.slice(0, CODE_LENGTH / 2)} ${code.slice(CODE_LENGTH / 2)}`;
}
