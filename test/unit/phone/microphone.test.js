import { mean } from "@/utils/numbers.js";
import { toDecibels } from "@/utils/soundLevel.js";

import microphone from "../../../dev/phone/microphone.js";
import { phone, untilTestEnds } from "./freshPhone.js";

/** The power of each 50 ms half of a buffer. */
const windowsOf = ({ samples }) => {
    const squares = Array.from(samples, (sample) => sample ** 2);
    return [squares.slice(0, 2400), squares.slice(2400)].map(mean);
};

const listen = (changes) => {
    const powers = [];
    const onError = jest.fn();
    const onBuffer = (buffer) => powers.push(...windowsOf(buffer));
    phone.set({ permissions: { microphone: "granted" }, ...changes });
    untilTestEnds(microphone.listen({ onBuffer, onError }));
    return { powers, onError };
};

test.each([0, 0.001, 0.1, 1])("every window has exactly an RMS of %p", async (micRms) => {
    const { powers } = listen({ micRms });
    await jest.advanceTimersByTimeAsync(400);
    expect(powers.map(Math.sqrt)).toEqual(Array(10).fill(expect.closeTo(micRms, 7)));
});

test("the room is about 45 to 60 dB", async () => {
    const { powers } = listen();
    await jest.advanceTimersByTimeAsync(1000);
    expect(toDecibels(Math.min(...powers))).toBeGreaterThan(44);
    expect(toDecibels(Math.max(...powers))).toBeLessThan(61);
    expect(powers).toHaveLength(22);
});

test("a fault is told once, and buffers return when it clears", async () => {
    const { powers, onError } = listen({ micFault: true, micRms: 0.1 });
    await jest.advanceTimersByTimeAsync(500);
    expect(powers).toEqual([]);

    phone.set({ micFault: false });
    await jest.advanceTimersByTimeAsync(100);
    expect(powers).toHaveLength(2);
    expect(onError).toHaveBeenCalledTimes(1);
});

test("it hears nothing without its permission", async () => {
    const { powers } = listen({ permissions: { microphone: "undetermined" } });
    await jest.advanceTimersByTimeAsync(500);
    expect(powers).toEqual([]);
});
