.sim {
    display: flex;
    flex: 1;
    min-width: 0;
}

.sim-screen {
    display: flex;
    flex: 1;
    min-width: 0;
    /* Keeps everything that the app draws inside the frame, fixed elements too. */
    contain: strict;
}

.sim-wide {
    --sim-height: min(844px, 100vh - 40px);
    align-items: center;
    justify-content: center;
    padding: 0 24px 0 40px;
    background: #0c0f14;
}

.sim-wide .sim-screen {
    flex: 0 0 390px;
    height: var(--sim-height);
    border-radius: 32px;
    box-shadow:
        0 0 0 8px #000,
        0 0 0 10px var(--sim-line);
}

.sim-torchlight {
    width: 0;
    height: 0;
    translate: 110px calc(110px - var(--sim-height) / 2);
}

.sim-torchlight[data-lit]::before {
    content: "";
    position: absolute;
    inset: -240px;
    background: radial-gradient(
        closest-side,
        #ffc94d 25%,
        #ffc94d44 55%,
        #ffc94d11 78%,
        transparent
    );
}

/* Narrower than the app's gutter, so it covers nothing. */
.sim-handle {
    position: fixed;
    top: calc(50% - 32px);
    right: 0;
    z-index: 2;
    width: 14px;
    height: 64px;
    padding: 0;
    border: 0;
    border-radius: 8px 0 0 8px;
    background: linear-gradient(currentColor 0 0) center / 2px 24px no-repeat
        var(--sim-line);
    color: var(--sim-muted);
    cursor: pointer;
}

.sim-handle[data-lit] {
    background-color: var(--sim-brand);
    color: var(--sim-background);
    box-shadow: 0 0 12px var(--sim-brand);
}

.sim-narrow {
    --sim-drawer: min(350px, 100vw - 40px);
}

.sim-handle[aria-expanded="true"] {
    right: var(--sim-drawer);
    width: 32px;
}
