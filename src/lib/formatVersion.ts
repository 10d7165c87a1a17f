/** The version of everything that the app stores on the phone. A change needs a tested migration. */
export const FORMAT_VERSION = 1;
