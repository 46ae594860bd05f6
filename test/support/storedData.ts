/** What a test's phone holds unless the test overrides it: the app is past its first launch. */
export const DEFAULT_STORED_DATA = { onboarding: { isComplete: true } };
