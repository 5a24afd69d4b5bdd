/** The `[r, g, b]` of every pixel in a part of the screen. */
export const pixelsOf = async (page, clip) => {
    const png = await page.screenshot({ clip });
    const rgba = await page.evaluate(async (base64) => {
        const bytes = Uint8Array.from(atob(base64), (char) => char.charCodeAt(0));
        const image = await createImageBitmap(new Blob([bytes]));
        const context = new OffscreenCanvas(image.width, image.height).getContext("2d");
        context.drawImage(image, 0, 0);
        return context.getImageData(0, 0, image.width, image.height).data;
    }, png.toString("base64"));

    return Array.from({ length: rgba.length / 4 }, (_, i) => [
        ...rgba.slice(4 * i, 4 * i + 3)
    ]);
};

export const shareOf = (pixels, matches) => pixels.filter(matches).length / pixels.length;
