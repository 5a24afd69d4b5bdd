import { useCamera } from "./useCamera.js";

const Torch = ({ on, onReady, onError }) => {
    useCamera({ torch: on, onReady, onError });
    return null;
};

export default Torch;
