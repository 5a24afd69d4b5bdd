import barometer from "./barometer.js";
import battery from "./battery.js";
import camera from "./camera/index.js";
import feedback from "./feedback.js";
import lifecycle from "./lifecycle.js";
import location from "./location.js";
import microphone from "./microphone.js";
import motion from "./motion.js";
import network from "./network.js";
import permissions from "./permissions.js";
import screen from "./screen.js";
import speedTarget from "./speedTarget.js";
import storage from "./storage.js";

/** The simulated hardware, with the members and conventions of src/device/. */
const device = {
    barometer,
    battery,
    camera,
    feedback,
    lifecycle,
    location,
    microphone,
    motion,
    network,
    permissions,
    screen,
    speedTarget,
    storage
};

export default device;
