export const IS_PREVIEW = true;
