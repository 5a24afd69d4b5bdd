// Puts the grid under a screen that was opened by a link, so that Back leads home.
export const unstable_settings = { anchor: "index" };

export { default } from "@/components/Shell/Navigator";
