/** Browsers keep this private, and react-native-web always answers true. */
export const watchScreenReader = (onChange) => {
    onChange(false);
    return () => {};
};
