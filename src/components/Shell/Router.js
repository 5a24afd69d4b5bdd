import { ExpoRoot } from "expo-router";
import { useEffect } from "react";

const requireRoute = require.context("../../../app");

/** After the first screen has rendered, and before the first tap is likely. */
const PRELOAD_DELAY_MS = 200;

// expo-router evaluates a route's modules on its first visit, which delays that screen.
const preloadRoutes = () => requireRoute.keys().forEach((path) => requireRoute(path));

const Router = () => {
    useEffect(() => {
        const timer = setTimeout(preloadRoutes, PRELOAD_DELAY_MS);
        return () => clearTimeout(timer);
    }, []);

    return <ExpoRoot context={requireRoute} />;
};

export default Router;
