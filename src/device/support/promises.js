/** For calls whose failure leaves nothing to do or say: resolves to null instead. */
export const bestEffort = (promise) => promise.catch(() => null);

/** Makes a function that runs async jobs one at a time, in order, whatever fails. */
export const createQueue = () => {
    let idle = Promise.resolve();
    return (job) => {
        const result = idle.then(job);
        idle = bestEffort(result);
        return result;
    };
};
