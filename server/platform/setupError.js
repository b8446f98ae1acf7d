/** A problem that the operator can fix. Its message is printed alone, without a stack. */
export class SetupError extends Error {}
