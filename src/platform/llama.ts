export { initLlama } from "llama.rn";
