// Runs in the page. Text that opts out of scaling is found through its React props.
const doubleAllText = () => {
    const propOf = (element, name) => {
        const key = Object.keys(element).find((one) => one.startsWith("__reactFiber"));
        let fiber = element[key]?.return;
        while (fiber && !fiber.stateNode && fiber.memoizedProps[name] === undefined) {
            fiber = fiber.return;
        }
        return fiber?.memoizedProps?.[name];
    };

    const enlarge = (element) => {
        element.dataset.enlarged = true;
        if (propOf(element, "allowFontScaling") === false) return;
        const scale = propOf(element, "maxFontSizeMultiplier") ?? 2;
        const { fontSize, lineHeight } = getComputedStyle(element);
        element.style.fontSize = `calc(${fontSize} * ${scale})`;
        element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    };

    new MutationObserver(() =>
        document.querySelectorAll("[dir=auto]:not([data-enlarged])").forEach(enlarge)
    ).observe(document, { childList: true, subtree: true });
};

/** Imitates a phone's 200% text, which react-native-web has no setting for. */
export const enlargeText = async (page) => {
    await page.addInitScript(doubleAllText);
    await page.route("**/*.js", async (route) => {
        const response = await route.fetch();
        const body = (await response.text()).replaceAll("fontScale:1", "fontScale:2");
        await route.fulfill({ response, body });
    });
};
