/** The iOS bundle ID and the Android application ID. */
export const APPLICATION_ID = 'com.lotlight.app';
