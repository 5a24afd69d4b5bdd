import { happen, openApp, pass, phone } from "./openApp";

const openMagnifier = async () => {
    phone.permissions.set("camera", "granted");
    const app = await openApp("/magnifier");
    await pass(100);
    await happen(phone.camera.open);
    return app;
};

test("Freeze stays enabled when pause and resume arrive in one React batch", async () => {
    const app = await openMagnifier();
    await happen(() => {
        phone.app.leave();
        phone.app.comeBack();
    });
    expect(app.find("Freeze")).toBeEnabled();
});

test("Freeze is disabled after a resume until the new preview is ready", async () => {
    const app = await openMagnifier();
    await happen(phone.app.leave);
    await happen(phone.app.comeBack);
    expect(app.find("Freeze")).toBeDisabled();

    await happen(phone.camera.open);
    expect(app.find("Freeze")).toBeEnabled();
});
