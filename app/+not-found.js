export { default } from "@/components/Shell/NotFound";
