import Button from "@/components/Common/Button";
import Message from "@/components/Common/Message";
import PermissionNotice from "@/components/Common/PermissionNotice";

const REASONS = {
    camera: "The torch is part of the camera, and can’t be switched on without it. No picture is taken.",
    microphone:
        "Tenfold listens for the beat. Nothing is recorded, and nothing leaves your phone."
};

const MISSING = {
    camera: {
        icon: "flashlight-off",
        title: "There’s no torch on this device",
        text: "The screen can light your way instead."
    },
    microphone: {
        icon: "microphone-off",
        title: "There’s no microphone on this device",
        text: "Music mode needs one to hear the beat."
    }
};

const FAILED = {
    camera: {
        icon: "flashlight-off",
        title: "The torch didn’t light",
        text: "Another app may be using the camera, or this device may have no torch."
    },
    microphone: {
        icon: "microphone-off",
        title: "The microphone stopped",
        text: "A call or another app may be using it."
    }
};

/** Says what stands in the torch's way, and offers the screen, which always works. */
const Obstacle = ({ missing, failed, permission, onRetry, onUseScreen }) => (
    <>
        {permission ? (
            <PermissionNotice permission={permission} reason={REASONS[permission.name]} />
        ) : (
            <Message {...(MISSING[missing] ?? FAILED[failed])} />
        )}
        {failed && <Button primary icon="refresh" label="Try again" onPress={onRetry} />}
        <Button icon="cellphone" label="Use the screen instead" onPress={onUseScreen} />
    </>
);

export default Obstacle;
