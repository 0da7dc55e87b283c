/** A request that is turned down, with the status and code that the API gives for it. */
export class Refusal extends Error {
  constructor(statusCode, code, message) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
  }
}
