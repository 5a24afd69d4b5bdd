export { default } from "@/components/Home/Home";
