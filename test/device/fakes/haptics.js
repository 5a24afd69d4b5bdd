export const fakeHaptics = () => {
    const felt = [];
    return {
        felt,
        modules: {
            ExpoHaptics: {
                selectionAsync: async () => felt.push("selection"),
                notificationAsync: async (type) => felt.push(type)
            }
        }
    };
};
