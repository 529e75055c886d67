export const INSTALL_MARKER_KEY = 'hearthcut:installed';

/** Followed by the user's id. */
export const SNAPSHOT_KEY_PREFIX = 'hearthcut:snapshot:';
