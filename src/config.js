/** The only host that the app ever contacts, and only during a speed test. */
export const SPEED_TEST_HOST = "speed.cloudflare.com";

/** The least time between two renders of a live number. Faster is unreadable. */
export const READOUT_INTERVAL_MS = 125;

export const SCREEN_LIGHT_CONTROLS_MS = 3000;
export const GPS_PATIENCE_MS = 20_000;
export const RECENT_ATTEMPTS = 20;
