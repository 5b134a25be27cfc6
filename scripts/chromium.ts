import which from 'which';

/** Launches the Chromium at `CHROMIUM_PATH`, or the `chromium` on `PATH`. */
export const CHROMIUM_LAUNCH_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
};
