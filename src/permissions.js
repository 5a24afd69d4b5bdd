/** What Tenfold says about each permission that it may ask for. */
export const PERMISSIONS = {
    camera: {
        name: "Camera",
        icon: "camera-outline",
        offIcon: "camera-off",
        asking: "Allow the camera",
        refused: "The camera is off",
        usedFor:
            "The flashlight switches the torch through it. The magnifier, the compass’s AR view and the ruler show its picture. No picture is saved."
    },
    microphone: {
        name: "Microphone",
        icon: "microphone-outline",
        offIcon: "microphone-off",
        asking: "Allow the microphone",
        refused: "The microphone is off",
        usedFor:
            "The sound meter and the flashlight’s Music mode measure loudness with it. Nothing is recorded."
    },
    location: {
        name: "Location",
        icon: "map-marker-outline",
        offIcon: "map-marker-off",
        asking: "Allow location",
        refused: "Location access is off",
        usedFor: "The altimeter reads your height from GPS. Where you are is never saved."
    },
    motion: {
        name: "Motion & Fitness",
        icon: "gauge",
        offIcon: "gauge-empty",
        asking: "Allow Motion & Fitness",
        refused: "Motion & Fitness is off",
        usedFor:
            "The altimeter needs it to read an iPhone’s pressure sensor. No fitness data is read."
    }
};
