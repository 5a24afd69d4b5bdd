import appJson from "../../app.json";
import { launch, wait } from "./launch";

const { device, network } = launch();

test("a request carries no cookie, names only the app, and can be aborted", async () => {
    const url = "http://127.0.0.1/__down?bytes=0";
    const controller = new AbortController();
    const response = device.network.get(url, controller.signal);
    await wait();
    expect(network.requests).toEqual([
        {
            url,
            credentials: "omit",
            headers: {
                "Accept-Encoding": "identity",
                "User-Agent": `Tenfold/${appJson.expo.version}`
            }
        }
    ]);
    controller.abort();
    await expect(response).rejects.toThrow("Cancelled");
});

test.each([
    [{ isConnected: false, isInternetReachable: false }, true],
    [{ isConnected: true, isInternetReachable: false }, false],
    [{}, false]
])("with %j, offline is %s", async (state, offline) => {
    network.state = state;
    expect(await device.network.isOffline()).toBe(offline);
});
