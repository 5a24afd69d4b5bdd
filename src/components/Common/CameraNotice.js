import Button from "./Button";
import Message from "./Message";
import PermissionNotice from "./PermissionNotice";

/** Says what blocks a camera from `useCamera`, and offers the cure. */
const CameraNotice = ({ camera: { permission, retry }, reason, compact }) =>
    permission.isGranted ? (
        <>
            <Message
                compact={compact}
                icon="camera-off"
                title="The camera didn’t start"
                text="Another app may be using it. Close that app, then try again."
            />
            <Button primary={!compact} icon="refresh" label="Try again" onPress={retry} />
        </>
    ) : (
        <PermissionNotice permission={permission} reason={reason} compact={compact} />
    );

export default CameraNotice;
