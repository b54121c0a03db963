import { useStore } from "zustand";
import { useServices } from "./useServices";

export const useModelState = () => useStore(useServices().engine.state);
