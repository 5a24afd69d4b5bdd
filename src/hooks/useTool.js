import { createContext, use } from "react";

import { colors } from "@/theme";

export const ToolContext = createContext({ name: "Tenfold", tint: colors.brand });

/** The tool that is on screen, or the app's own name and tint outside one. */
export const useTool = () => use(ToolContext);
