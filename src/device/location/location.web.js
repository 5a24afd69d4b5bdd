import { fromEllipsoidFix, fromSeaLevelFix } from "./fixes";

// The standard says ellipsoid, but browsers pass on whatever the system gives them.
const fixOf = /iPhone|iPad|Macintosh/.test(navigator.userAgent)
    ? fromSeaLevelFix
    : fromEllipsoidFix;

const watch = (onUpdate) => {
    const id = navigator.geolocation.watchPosition(
        ({ coords: { latitude, longitude, altitude, altitudeAccuracy } }) =>
            onUpdate(fixOf({ latitude, longitude, altitude, altitudeAccuracy })),
        (error) => {
            // The page has its grant, so it is the system that refuses. After any other
            // error the browser keeps searching.
            if (error.code === error.PERMISSION_DENIED) onUpdate({ status: "off" });
        },
        { enableHighAccuracy: true }
    );
    return () => navigator.geolocation.clearWatch(id);
};

const location = { isAvailable: async () => "geolocation" in navigator, watch };

export default location;
