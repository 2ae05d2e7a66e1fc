/** The pause in typing after which text is saved, so that a word is not written per keystroke. */
export const SAVE_DELAY_MS = 500;
