/**
 * Keeps one key of storage up to date, one write at a time. A write starts at once, as
 * Android stops timers in the background; of the values that arrive meanwhile, only the
 * last is written.
 * @param onSettled told whether the latest value reached storage
 * @returns `save(value)`, where null removes the key, and `retry()` for after a failure
 */
export const createKeyWriter = (storage, key, onSettled) => {
    let unsaved = null;
    let isWriting = false;

    const write = async (value) => {
        try {
            if (value === null) await storage.remove(key);
            else await storage.set(key, JSON.stringify(value));
            return true;
        } catch {
            return false;
        }
    };

    const flush = async () => {
        if (isWriting || !unsaved) return;
        const attempt = unsaved;

        isWriting = true;
        const isSaved = await write(attempt.value);
        isWriting = false;

        if (unsaved !== attempt) return flush();
        if (isSaved) unsaved = null;
        onSettled(isSaved);
    };

    const save = (value) => {
        unsaved = { value };
        flush();
    };

    return { key, save, retry: flush };
};
