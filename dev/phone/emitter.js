/** `watch` returns its stop function, and no call follows a stop. */
export const createEmitter = () => {
    const watchers = new Set();

    return {
        emit: (value) => watchers.forEach(({ listener }) => listener(value)),
        watch: (listener) => {
            const watcher = { listener };
            watchers.add(watcher);
            return () => {
                watchers.delete(watcher);
            };
        }
    };
};
