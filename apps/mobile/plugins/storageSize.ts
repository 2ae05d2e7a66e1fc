/** AsyncStorage's limit on Android. Its default of 6 MB holds about 3,000 items. */
export const STORAGE_SIZE_MB = 200;
