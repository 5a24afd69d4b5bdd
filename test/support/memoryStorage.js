/** The app's storage as a map. `texts` is that map, for tests to look into. */
export const createMemoryStorage = (initialTexts = {}) => {
    const texts = new Map(Object.entries(initialTexts));

    return {
        texts,
        get: async (key) => texts.get(key) ?? null,
        set: async (key, text) => void texts.set(key, text),
        remove: async (key) => void texts.delete(key)
    };
};
