import { useState, useSyncExternalStore } from "react";

import { createFeed } from "@/utils/feed";

const whole = (value) => value;

/** A feed that lasts as long as the component. Publishing to it renders only its readers. */
export const useFeed = (initial = null) => useState(() => createFeed(initial))[0];

/** Reads a feed, and renders again only when the part that `select` picks has changed. */
export const useReadout = (feed, select = whole) =>
    useSyncExternalStore(feed.subscribe, () => select(feed.latest()));

/** Words for a screen reader, which change slowly enough to be heard to their end. */
export const useSpoken = (feed, describe) =>
    useSyncExternalStore(feed.subscribe, () => describe(feed.spoken()));
