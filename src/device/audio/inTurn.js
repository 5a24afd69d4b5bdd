import { createQueue } from "../support/promises";

/**
 * Runs a change to the audio session once the earlier ones have finished. A stream cannot
 * be stopped until it has started, and on iOS, where the whole app shares one session, a
 * late start or stop would spoil the next stream or beep.
 */
export const inTurn = createQueue();
