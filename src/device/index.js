import microphone from "./audio/microphone";
import barometer from "./barometer";
import battery from "./battery";
import camera from "./camera";
import feedback from "./feedback";
import lifecycle from "./lifecycle";
import location from "./location/location";
import motion from "./motion/motion";
import network from "./network";
import permissions from "./permissions";
import screen from "./screen";
import speedTarget from "./speedTarget";
import storage from "./storage";

/**
 * The real hardware, in one convention on every platform. Whatever starts something
 * returns its stop function at once. Stopping is safe at any moment, and no callback
 * follows it. Asking whether hardware exists never prompts.
 */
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
