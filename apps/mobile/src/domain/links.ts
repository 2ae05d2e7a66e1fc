/** The links that the widget and the tile open. The native sources repeat them. */
export const URL_SCHEME = 'meantime';
export const PICK_LINK = `${URL_SCHEME}://pick`;
export const CAPTURE_LINK = `${URL_SCHEME}://capture?mic=armed`;
