// The browser imports this file too, so it imports nothing from Node.
export const SPEED_SERVER = { host: "127.0.0.1", port: 8099 };
