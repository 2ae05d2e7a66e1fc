/** Names that the app shares with its configuration and with the sources in `plugins/`. */
export const BUNDLE_ID = 'app.meantime.mobile';
export const APP_GROUP = `group.${BUNDLE_ID}`;
export const SNAPSHOT_KEY = 'widgetSnapshot';
export const PENDING_LINK_KEY = 'pendingLink';

export const ANDROID_WIDGET_NAMES = { small: 'SmallPickWidget', medium: 'MediumPickWidget' };

/** Android finds a font by its file's name. */
export const WIDGET_FONTS = { medium: 'Poppins_500Medium', semibold: 'Poppins_600SemiBold' };
