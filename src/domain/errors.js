/** An error whose `code` has its text under `errors` in the translations. */
export class CodedError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.code = code;
  }
}
