import { SPEED_SERVER } from "./address.js";
import { createSpeedServer } from "./speedServer.js";

const { host, port } = SPEED_SERVER;

createSpeedServer().listen(port, host, () =>
    console.log(`The stand-in speed server is at http://${host}:${port}`)
);
