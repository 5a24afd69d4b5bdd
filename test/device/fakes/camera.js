import { IS_ANDROID, after, nativeModule } from "./native";

const createPicture = (sideways) => {
    const [width, height] = sideways ? [4032, 3024] : [3024, 4032];
    const members = {
        nativeRefType: "image",
        __expo_shared_object_id__: 7,
        release: jest.fn()
    };
    return Object.assign(new globalThis.expo.SharedRef(), { width, height, ...members });
};

/** expo-camera's native view. `sideEffects` lists what taking pictures did besides. */
export const fakeCamera = (permissions, { Component }) => {
    let view = null;
    let opened = false;
    let heldAs = "portrait";

    const take = async ({ pictureRef, skipProcessing, shutterSound = true, exif }) => {
        if (!pictureRef || skipProcessing) camera.sideEffects.push("file");
        if (shutterSound) camera.sideEffects.push("click");
        if (view.props.animateShutter ?? true) camera.sideEffects.push("white flash");
        const asTheSensorSawIt = IS_ANDROID && exif;
        camera.lastPicture = createPicture(
            asTheSensorSawIt || heldAs.startsWith("landscape")
        );
        await after(camera.captureMs);
        return camera.lastPicture;
    };

    class View extends Component {
        takePicture = (options) =>
            take(IS_ANDROID ? options : { ...options, pictureRef: false });
        takePictureRef = take;
        // Android unbinds the camera. iOS only freezes the preview layer.
        pausePreview = async () => {
            if (IS_ANDROID) opened = camera.lit = false;
        };
        resumePreview = async () => camera.open();
        componentDidMount() {
            view = this;
        }
        componentDidUpdate(previous) {
            const { enableTorch } = this.props;
            if (opened && enableTorch !== previous.enableTorch) camera.lit = enableTorch;
        }
        componentWillUnmount() {
            view = null;
            opened = camera.lit = false;
        }
        render() {
            return null;
        }
    }

    const camera = {
        lit: false,
        captureMs: 300,
        sideEffects: [],
        open: () => {
            opened = true;
            // iOS forgets a torch that was set before now.
            if (IS_ANDROID) camera.lit = view.props.enableTorch;
            view.props.onCameraReady();
        },
        fail: () => view.props.onMountError({ nativeEvent: { message: "In use" } }),
        hold: (orientation) => {
            heldAs = orientation;
            if (!IS_ANDROID && view.props.responsiveOrientationWhenOrientationLocked)
                view.props.onResponsiveOrientationChanged({
                    nativeEvent: { orientation }
                });
        },
        view: () => view,
        isRunning: () => view !== null,
        modules: {
            ExpoCamera: nativeModule({
                View,
                getCameraPermissionsAsync: () => permissions.get("camera"),
                requestCameraPermissionsAsync: () => permissions.ask("camera")
            })
        }
    };
    return camera;
};
