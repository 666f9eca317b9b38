export const desk = { width: 1280, height: 800 };
export const phone = { width: 390, height: 844 };
export const smallestPhone = { width: 320, height: 640 };
