import { DOWNLOAD_BYTES } from "../../src/utils/speedTest.js";
import { SPEED_SERVER } from "../server/address.js";
import { getState } from "./state.js";

const host = `${SPEED_SERVER.host}:${SPEED_SERVER.port}`;

const urlFor = (bytes) =>
    `http://${host}/down?${new URLSearchParams({ bytes, ...getState().line })}`;

const speedTarget = {
    host,
    get pingUrl() {
        return urlFor(0);
    },
    get downloadUrls() {
        return DOWNLOAD_BYTES.map(urlFor);
    }
};

export default speedTarget;
