.sim-row {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 10px;
    min-height: 34px;
}

.sim-row select {
    width: 150px;
    height: 28px;
    padding: 0 6px;
    border: 1px solid var(--sim-line);
    border-radius: 8px;
    background: var(--sim-raised);
    color: var(--sim-text);
    font: inherit;
}

.sim-slider {
    display: grid;
    grid-template-columns: 74px 1fr 62px;
}

.sim-slider input {
    width: 100%;
    height: 24px;
    margin: 0;
    accent-color: var(--sim-brand);
}

.sim-slider span {
    color: var(--sim-text);
    font-variant-numeric: tabular-nums;
    text-align: right;
    white-space: nowrap;
}

.sim-switch {
    flex: none;
    width: 40px;
    height: 24px;
    margin: 0;
    border-radius: 12px;
    background: radial-gradient(circle, currentColor 8px, transparent 9px) left / 24px
        no-repeat var(--sim-line);
    color: var(--sim-muted);
    appearance: none;
    transition: background-position 120ms;
}

.sim-switch:checked {
    background-color: var(--sim-brand);
    background-position: right;
    color: var(--sim-background);
}

.sim-chips {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
    padding: 4px 0 6px;
}

.sim-chip {
    height: 30px;
    padding: 0 11px;
    border: 1px solid var(--sim-line);
    border-radius: 15px;
    background: var(--sim-raised);
    color: var(--sim-text);
    font: inherit;
    white-space: nowrap;
}

.sim-chip:hover {
    border-color: var(--sim-faint);
}

.sim-chip:active,
.sim-chip[aria-pressed="true"] {
    border-color: var(--sim-brand);
    color: var(--sim-brand);
}
