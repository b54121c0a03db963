const still = () => {};

export const haptics = { press: still, swipe: still, success: still };
