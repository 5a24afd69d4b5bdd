import { formatMbps } from "@/utils/format";

const FAILURES = new Map([
    ["timeout", "the server didn’t answer"],
    ["network", "the connection was lost"],
    ["serverBusy", "the server is busy, try later"],
    ["httpError", "the server had a problem"],
    ["badResponse", "blocked or cut short"]
]);

/** A saved speed test in a few plain words. */
export const summaryOf = ({ status, downloadMbps, pingMs, errorCode }) => {
    if (status === "complete") {
        return `${formatMbps(downloadMbps)} Mbps · ${Math.round(pingMs)} ms`;
    }
    if (status === "cancelled") return "Cancelled";
    return FAILURES.has(errorCode) ? `Failed: ${FAILURES.get(errorCode)}` : "Failed";
};
