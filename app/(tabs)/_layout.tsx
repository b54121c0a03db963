export { TabBar as default } from "@/components/root/TabBar";
