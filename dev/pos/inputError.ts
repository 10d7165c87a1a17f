/** A refused action. The simulator's page shows the message to its user. */
export class InputError extends Error {}
