import { isWithin } from "./numbers.js";

const PLAIN = /^(\d+)(?:[.,](\d*))?$/;
const WITH_THOUSANDS = /^(\d{1,3}[.,]\d{3})(?:[.,](\d*))?$/;

// Full-width, Arabic and Persian keypads type digits of their own.
const toAscii = (text) =>
    text
        .normalize("NFKC")
        .replace(/[٠-٩۰-۹]/g, (digit) => digit.charCodeAt(0) % 16)
        .replace("٫", ".");

/**
 * Reads a positive number as people type it: with a decimal comma or point, spaces, a
 * thousands separator, or its unit. "1,020" can mean two things, and the range decides.
 *
 * @returns the number, or null if the text holds none within the range
 */
export const readTypedNumber = (text, range, unit = "") => {
    const bare = toAscii(text)
        .replace(/[\s'’٬]/g, "")
        .replace(new RegExp(`${unit}$`, "i"), "");

    const meanings = [PLAIN.exec(bare), WITH_THOUSANDS.exec(bare)]
        .filter(Boolean)
        .map(([, whole, fraction = ""]) =>
            Number(`${whole.replace(/\D/, "")}.${fraction}`)
        );

    return meanings.find((number) => isWithin(number, range)) ?? null;
};
