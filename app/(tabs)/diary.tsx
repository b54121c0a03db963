export { DiaryScreen as default } from "@/components/diary/DiaryScreen";
