import * as fc from "fast-check";

import { SEA_LEVEL_HPA } from "@/utils/limits";
import { isWithin } from "@/utils/numbers";
import { readTypedNumber } from "@/utils/typedNumber";

const read = (text) => readTypedNumber(text, SEA_LEVEL_HPA, "hPa");

test.each([
    "1020,5",
    " 1020.5 ",
    "1 020,5",
    "1,020.5",
    "1.020,5",
    "1020.5 hpa",
    "１０２０．５"
])("%j is 1020.5", (text) => expect(read(text)).toBe(1020.5));

test.each([
    "",
    " ",
    "0",
    "abc",
    "29.92",
    "-1000",
    "1e3",
    "0x400",
    "1000..5",
    "849.9",
    "1100.1"
])("%j is refused", (text) => expect(read(text)).toBeNull());

test("the range decides what a lone separator means", () => {
    expect(read("1,020")).toBe(1020);
    expect(read("999,125")).toBe(999.125);
    expect(read("1000.")).toBe(1000);
});

test("it reads a number as any of these locales writes it", () => {
    const locale = fc.constantFrom("en-GB", "de-DE", "de-CH", "fr-FR", "ar-EG", "fa-IR");
    const value = fc.integer({ min: 85_000, max: 110_000 }).map((whole) => whole / 100);
    fc.assert(
        fc.property(
            value,
            locale,
            (hpa, where) => read(hpa.toLocaleString(where)) === hpa
        )
    );
});

test("no text gives anything but null or a number in the range", () => {
    const text = fc.oneof(
        fc.string({ unit: "binary" }),
        fc.string({ unit: fc.constantFrom(..."0019., ") })
    );
    fc.assert(
        fc.property(
            text,
            (typed) => read(typed) === null || isWithin(read(typed), SEA_LEVEL_HPA)
        )
    );
});
