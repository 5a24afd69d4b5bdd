.scene {
    position: absolute;
    inset: 0;
    overflow: clip;
    container-type: size;
    isolation: isolate;
    pointer-events: none;
    user-select: none;
}

.scene-lens {
    position: absolute;
    top: 50%;
    left: 50%;
    perspective: var(--focal-length);
}

/* Only hands its rotation down. Under preserve-3d, Chromium drops parts of the walls. */
.scene-world {
    display: contents;
}

.scene-world > * {
    position: absolute;
    translate: 0 0 var(--focal-length);
    rotate: inherit;
    scale: 1 -1;
    transform-origin: 0 0;
    will-change: transform;
}

.scene-beam {
    position: absolute;
    inset: 0;
    background: radial-gradient(circle, #ffe9b840, #ffe9b833 30%, transparent 85%);
}
