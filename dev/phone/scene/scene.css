/* Not inherited, or each move would restyle every shape of every drawing. */
@property --camera {
    syntax: "*";
    inherits: false;
}

.scene {
    position: absolute;
    inset: 0;
    overflow: clip;
    container-type: size;
    isolation: isolate;
    pointer-events: none;
    user-select: none;
}

.scene > :is(svg, canvas) {
    --camera: inherit;
    position: absolute;
    top: 50%;
    left: 50%;
    transform-origin: 0 0;
    will-change: transform;
}

.scene-beam {
    position: absolute;
    inset: 0;
    background: radial-gradient(circle, #ffe9b840, #ffe9b833 30%, transparent 85%);
}
