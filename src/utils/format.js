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

const getStartOfDay = (date) => new Date(date).setHours(0, 0, 0, 0);

/**
 * Returns a function that formats an ISO time as "Today, 14:02" or "4 Jan, 09:41", in the
 * locale and time zone current at creation. Reuse it: `Intl` formats are slow to construct.
 */
export const createTimestampFormatter = () => {
    const createFormat = (options) => new Intl.DateTimeFormat(undefined, options);
    const timeFormat = createFormat({ hour: "numeric", minute: "2-digit" });
    const shortDateFormat = createFormat({ day: "numeric", month: "short" });
    const fullDateFormat = createFormat({
        day: "numeric",
        month: "short",
        year: "numeric"
    });

    return (isoTime, now = new Date()) => {
        const date = new Date(isoTime);
        // Rounded, because a day has 23 or 25 hours at a daylight saving transition.
        const daysAgo = Math.round((getStartOfDay(now) - getStartOfDay(date)) / DAY_MS);
        const isCurrentYear = date.getFullYear() === now.getFullYear();
        const dateFormat = isCurrentYear ? shortDateFormat : fullDateFormat;
        const day = ["Today", "Yesterday"][daysAgo] ?? dateFormat.format(date);

        return `${day}, ${timeFormat.format(date)}`;
    };
};
