const SAMPLE_BYTES = 2;

const integer = (value, bytes) => {
    const buffer = Buffer.alloc(bytes);
    buffer.writeIntLE(value, 0, bytes);
    return buffer;
};

const chunk = (name, parts) => {
    const body = Buffer.concat(parts);
    return Buffer.concat([Buffer.from(name), integer(body.length, 4), body]);
};

/** Samples from −1 to 1, as a 16-bit mono WAV file. */
export const toWav = (samples, sampleRate) => {
    const format = Object.values({
        pcm: integer(1, 2),
        channels: integer(1, 2),
        sampleRate: integer(sampleRate, 4),
        bytesPerSecond: integer(sampleRate * SAMPLE_BYTES, 4),
        bytesPerFrame: integer(SAMPLE_BYTES, 2),
        bitsPerSample: integer(SAMPLE_BYTES * 8, 2)
    });
    const data = samples.map((sample) =>
        integer(Math.round(sample * 0x7fff), SAMPLE_BYTES)
    );

    return chunk("RIFF", [
        Buffer.from("WAVE"),
        chunk("fmt ", format),
        chunk("data", data)
    ]);
};
