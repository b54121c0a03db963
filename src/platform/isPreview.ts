export const IS_PREVIEW: boolean = false;
