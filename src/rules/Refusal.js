/**
 * An error whose message is written for the user. `fields` has the message for
 * each field of a form that was turned down. If it `isFinal`, no later try can work.
 */
export default class Refusal extends Error {
  constructor(message, {fields, isFinal, cause} = {}) {
    super(message, {cause});
    this.fields = fields;
    this.isFinal = isFinal;
  }
}
