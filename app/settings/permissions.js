export { default } from "@/components/Settings/Permissions";
