import { useDispatch, useSelector } from "react-redux";

import { settingsChanged } from "@/state/settingsSlice";

/** One saved setting, in the shape of `useState`. */
export const useSetting = (name) => {
    const dispatch = useDispatch();
    const value = useSelector(({ settings }) => settings[name]);
    return [value, (next) => dispatch(settingsChanged({ [name]: next }))];
};
