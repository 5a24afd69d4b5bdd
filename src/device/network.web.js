const network = {
    isOffline: async () => !navigator.onLine,

    // A custom header would need a preflight, which the speed test's host refuses.
    get: (url, signal) =>
        fetch(url, {
            signal,
            cache: "no-store",
            credentials: "omit",
            referrerPolicy: "no-referrer"
        })
};

export default network;
