/** Not the defaults, so that an identifier that ignores the settings fails a check. */
export const BUILD_SETTINGS = { BUNDLE_ID_PREFIX: 'org.example', APP_STORE_ID: '1234567890' };

export const BUNDLE_ID = `${BUILD_SETTINGS.BUNDLE_ID_PREFIX}.app`;
