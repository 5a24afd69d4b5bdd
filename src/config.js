/** The only host that the app ever contacts, and only during a speed test. */
export const SPEED_TEST_HOST = "speed.cloudflare.com";

/** How long the screen light's controls stay after the last touch. */
export const SCREEN_LIGHT_CONTROLS_MS = 3000;

/** How long the altimeter waits for a fix before it says that it has none. */
export const GPS_PATIENCE_MS = 20_000;

/** How many reaction attempts are shown. */
export const RECENT_ATTEMPTS = 20;
