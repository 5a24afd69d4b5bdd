export { default } from "@/components/Ruler/Ruler";
