/** Something that the user can be told about. `code` picks the words in the locale. */
export class Failure extends Error {
  constructor(code, details) {
    super(code);
    this.code = code;
    Object.assign(this, details);
  }
}
