import { once } from "node:events";
import { createServer } from "node:http";
import { fileURLToPath } from "node:url";
import serveFiles from "serve-handler";

import { SPEED_SERVER } from "../../dev/server/address.js";
import { createSpeedServer } from "../../dev/server/speedServer.js";

/** The two web builds: the dev entry's, on the simulated phone, and the real entry's. */
export const SIMULATED_SITE = "http://127.0.0.1:8101";
export const REAL_SITE = "http://127.0.0.1:8102";

const SPEED_SITE = `http://${SPEED_SERVER.host}:${SPEED_SERVER.port}`;

const fileServer = (folder) =>
    createServer((request, response) =>
        serveFiles(request, response, {
            public: fileURLToPath(new URL(`../../${folder}`, import.meta.url)),
            rewrites: [{ source: "**", destination: "/index.html" }]
        })
    );

/** Serves both builds and the speed test on loopback. Resolves to the function that stops. */
const serveSites = async () => {
    // `npm run dev` may already be running the speed server, which is stateless.
    const hasSpeedServer = await fetch(SPEED_SITE).catch(() => false);
    const servers = {
        [SIMULATED_SITE]: fileServer("dev/dist"),
        [REAL_SITE]: fileServer("dist"),
        ...(!hasSpeedServer && { [SPEED_SITE]: createSpeedServer() })
    };

    for (const [site, server] of Object.entries(servers)) {
        const { hostname, port } = new URL(site);
        await once(server.listen(port, hostname), "listening");
    }
    return () =>
        Object.values(servers).forEach((server) => server.close().closeAllConnections());
};

export default serveSites;
