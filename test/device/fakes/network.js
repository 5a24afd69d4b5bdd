/** expo-network, and the native half of Expo's `fetch`, whose requests get no answer. */
export const fakeNetwork = () => {
    const { SharedObject } = globalThis.expo;

    class NativeRequest extends SharedObject {
        start(url, { credentials, headers }) {
            network.requests.push({
                url,
                credentials,
                headers: Object.fromEntries(headers)
            });
            return new Promise((_, reject) => {
                this.cancel = () => reject(new Error("Cancelled"));
            });
        }
    }

    const network = {
        state: { isConnected: true, isInternetReachable: true },
        requests: [],
        modules: {
            ExpoNetwork: { getNetworkStateAsync: async () => network.state },
            ExpoFetchModule: { NativeRequest, NativeResponse: SharedObject }
        }
    };
    return network;
};
