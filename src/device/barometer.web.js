// No browser exposes a pressure sensor.
const barometer = {
    isAvailable: async () => false,
    watch: () => () => {}
};

export default barometer;
