/* global process */

/** Babel fills this in from the build's environment. Only a debug build may leave it empty. */
export const CONFIGURED_RELAY_URL = process.env.RELAY_URL;
