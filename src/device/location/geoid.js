import grid from "./geoidGrid.json";

const COLUMNS = 360 / grid.stepDeg;

let bytes = null;

const heightAtNode = (row, column) => {
    bytes ??= atob(grid.heights);
    return grid.lowestM + bytes.charCodeAt(row * COLUMNS + (column % COLUMNS));
};

const interpolate = (position, valueAt) => {
    const before = valueAt(Math.floor(position));
    return before + (valueAt(Math.ceil(position)) - before) * (position % 1);
};

/** How far mean sea level lies above the WGS84 ellipsoid, in metres, by EGM96. */
export const geoidHeight = ({ latitude, longitude }) =>
    interpolate((latitude + 90) / grid.stepDeg, (row) =>
        interpolate((longitude + 180) / grid.stepDeg, (column) =>
            heightAtNode(row, column)
        )
    );
