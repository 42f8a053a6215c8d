/** The emailed code that signs a member in or confirms the deletion of an account. */
export const ONE_TIME_CODE_LENGTH = 6;
export const ONE_TIME_CODE_LIFETIME_MIN = 10;
