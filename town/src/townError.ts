/** A fault in what the operator handed in. Its message is complete, and needs no stack trace. */
export class TownError extends Error {}
