import { COVER } from "@/device/camera/browserCover.js";

const Scene = () => <div aria-hidden style={{ ...COVER, background: "#7A5738" }} />;

export default Scene;
