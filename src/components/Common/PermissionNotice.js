import { PERMISSIONS } from "@/permissions";

import Button from "./Button";
import Message from "./Message";
import OpenSettings from "./OpenSettings";

/** Gives the `reason` for a permission from `usePermission`, and the way to grant it. */
const PermissionNotice = ({ permission, reason, compact }) => {
    const { icon, offIcon, asking, refused } = PERMISSIONS[permission.name];
    const isDenied = permission.status === "denied";
    if (!permission.status) return null;

    return (
        <>
            <Message
                compact={compact}
                icon={isDenied ? offIcon : icon}
                title={isDenied ? refused : asking}
                text={reason}
            />
            {isDenied ? (
                <OpenSettings primary={!compact} />
            ) : (
                <Button
                    primary={!compact}
                    label="Continue"
                    onPress={permission.request}
                />
            )}
        </>
    );
};

export default PermissionNotice;
