.sim-panel {
    display: flex;
    flex-direction: column;
    gap: 12px;
    box-sizing: border-box;
    color: var(--sim-muted);
    font:
        13px/18px var(--sim-regular),
        system-ui,
        sans-serif;
}

.sim-wide .sim-panel {
    flex: 0 1 700px;
    min-width: 0;
    height: calc(var(--sim-height) + 20px);
    margin-left: 48px;
}

.sim-narrow .sim-panel {
    position: fixed;
    inset: 0 0 0 auto;
    width: var(--sim-drawer);
    padding: 16px 12px 0;
    border-left: 1px solid var(--sim-line);
    background: var(--sim-background);
}

.sim-panel :is(h2, h3, p, ul) {
    margin: 0;
    padding: 0;
}

.sim-panel :is(h2, h3) {
    color: var(--sim-text);
    font:
        15px/28px var(--sim-medium),
        system-ui,
        sans-serif;
}

.sim-panel :is(button, input, select) {
    cursor: pointer;
}

.sim-heading {
    display: flex;
    align-items: center;
    justify-content: space-between;
}

.sim-heading h2 {
    font-size: 20px;
}

.sim-lamps {
    display: flex;
    gap: 8px;
    list-style: none;
}

.sim-lamp {
    flex: 1;
    border-radius: 12px;
    background: var(--sim-card);
    line-height: 40px;
    text-align: center;
}

.sim-lamp::before {
    content: "";
    display: inline-block;
    margin-right: 8px;
    border: 4px solid;
    border-radius: 50%;
}

.sim-lamp[data-lit] {
    background: var(--sim-brand);
    color: var(--sim-background);
}

.sim-running span {
    color: var(--sim-text);
}

.sim-groups {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(min(300px, 100%), 1fr));
    column-gap: 12px;
    overflow-y: auto;
    scrollbar-color: var(--sim-line) transparent;
    scrollbar-width: thin;
}

.sim-group {
    margin-bottom: 12px;
    padding: 10px 16px;
    border-radius: 16px;
    background: var(--sim-card);
}

.sim-group:focus {
    outline: 2px solid var(--sim-brand);
    outline-offset: -2px;
}
