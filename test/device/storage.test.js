import { launch } from "./launch";

test("keeps text under a key until it is removed", async () => {
    const { storage } = launch().device;
    await storage.set("settings", "{}");
    expect(await storage.get("settings")).toBe("{}");
    await storage.remove("settings");
    expect(await storage.get("settings")).toBeNull();
});
