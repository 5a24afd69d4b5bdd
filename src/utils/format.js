export const NO_VALUE = "—";

/** With a true minus sign, which a value that rounds to zero never gets. */
export const formatNumber = (value, decimals = 0) => {
    const digits = Math.abs(value).toFixed(decimals);
    return value < 0 && Number(digits) > 0 ? `−${digits}` : digits;
};

export const formatAngle = (degrees) =>
    `${formatNumber(degrees, Math.abs(degrees) < 100 ? 1 : 0)}°`;

/** A speed to one decimal place, or two where that would read as nothing. */
export const formatMbps = (mbps) => formatNumber(mbps, mbps < 0.1 ? 2 : 1);

/** A ruler's gap in `"cm"` or `"m"`. Its margin is rounded up, to a whole centimetre. */
export const formatGap = ({ distanceM, marginM }, unit) => {
    const marginCm = Math.ceil(marginM * 100);
    return unit === "cm"
        ? { distance: formatNumber(distanceM * 100, 1), margin: formatNumber(marginCm) }
        : {
              distance: formatNumber(distanceM, 2),
              margin: formatNumber(marginCm / 100, 2)
          };
};

const DAY_MS = 24 * 60 * 60 * 1000;

const startOfDay = (date) => new Date(date).setHours(0, 0, 0, 0);

/** "Today, 14:02", "Yesterday, 20:15" or "4 Jan, 09:41", as the phone writes them. */
export const formatMoment = (isoTime, now = new Date()) => {
    const date = new Date(isoTime);
    // Rounded, because a day is an hour longer or shorter when the clocks change.
    const daysAgo = Math.round((startOfDay(now) - startOfDay(date)) / DAY_MS);
    const year = date.getFullYear() === now.getFullYear() ? undefined : "numeric";
    const day =
        ["Today", "Yesterday"][daysAgo] ??
        date.toLocaleDateString(undefined, { day: "numeric", month: "short", year });

    return `${day}, ${date.toLocaleTimeString(undefined, { hour: "numeric", minute: "2-digit" })}`;
};
