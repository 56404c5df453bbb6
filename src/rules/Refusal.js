/**
 * An error whose message is written for the user. `fields` has the message for
 * each field of a form that was turned down.
 */
export default class Refusal extends Error {
  constructor(message, fields) {
    super(message);
    this.fields = fields;
  }
}
