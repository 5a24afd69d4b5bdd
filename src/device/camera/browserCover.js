/** The CSS with which a video or a canvas covers its parent. */
export const COVER = {
    position: "absolute",
    inset: 0,
    width: "100%",
    height: "100%",
    objectFit: "cover"
};
