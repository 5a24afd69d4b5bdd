import { useLayoutEffect, useRef } from "react";

import { LEAFLET_MM, drawLeaflet } from "./drawLeaflet.js";
import { ON_THE_FLOOR, planeProps } from "./layout.js";

const { width, height } = LEAFLET_MM;
const BOX = [-width / 2, -height / 2, width, height];

/** A canvas, so that its words are pixels as a camera's are, and never the page's text. */
const Leaflet = ({ sharp }) => {
    const canvas = useRef(null);
    const detail = sharp ? 4 : 1.6;

    useLayoutEffect(() => {
        const pen = canvas.current.getContext("2d");
        pen.setTransform({ a: detail, d: detail });
        drawLeaflet(pen);
    }, [detail]);

    return <canvas ref={canvas} {...planeProps(ON_THE_FLOOR, BOX, detail)} />;
};

export default Leaflet;
