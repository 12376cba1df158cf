/** A problem that the developer has to fix. Its message is one line that says what to do. */
export class SetupError extends Error {}
