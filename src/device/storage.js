import AsyncStorage from "@react-native-async-storage/async-storage";

const storage = {
    get: (key) => AsyncStorage.getItem(key),
    set: (key, text) => AsyncStorage.setItem(key, text),
    remove: (key) => AsyncStorage.removeItem(key)
};

export default storage;
