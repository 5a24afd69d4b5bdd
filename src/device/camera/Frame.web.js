import { useLayoutEffect, useRef } from "react";

import { COVER } from "./browserCover";

const Frame = ({ frame: { bitmap } }) => {
    const canvasRef = useRef(null);

    useLayoutEffect(() => {
        // A released bitmap has no size, and drawing it throws.
        if (bitmap.width === 0) return;
        const canvas = canvasRef.current;
        canvas.width = bitmap.width;
        canvas.height = bitmap.height;
        canvas.getContext("2d").drawImage(bitmap, 0, 0);
    }, [bitmap]);

    return <canvas ref={canvasRef} aria-hidden style={COVER} />;
};

export default Frame;
