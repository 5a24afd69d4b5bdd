.slider {
    --stop: calc(13px + var(--share) * (100% - 26px));
    appearance: none;
    margin: 0;
    background: linear-gradient(to right, var(--filled) var(--stop), var(--empty) 0)
        center / 100% 5px no-repeat;
    outline: none;
    cursor: pointer;
}

.slider:focus-visible {
    --ring: 0 0 0 4px var(--filled);
}

/* A browser drops any rule that names another's thumb, so these cannot be joined. */
.slider::-webkit-slider-thumb {
    appearance: none;
    width: 26px;
    height: 26px;
    border-radius: 50%;
    background: var(--thumb);
    box-shadow: var(--ring, none);
}

.slider::-moz-range-thumb {
    width: 26px;
    height: 26px;
    border: 0;
    border-radius: 50%;
    background: var(--thumb);
    box-shadow: var(--ring, none);
}
