import { planeProps } from "./layout.js";

/** SVG shapes, in millimetres, on a flat part of the scene. */
const Plane = ({ place, box, detail, children }) => (
    <svg viewBox={box.join(" ")} {...planeProps(place, box, detail)}>
        {children}
    </svg>
);

export default Plane;
