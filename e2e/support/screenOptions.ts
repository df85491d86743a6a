export const SCREEN_WIDTH = Number(process.env.SCREEN_WIDTH ?? 390);
export const SCREEN_LOCALE = process.env.SCREEN_LOCALE ?? 'en-US';
export const SCREEN_LANGUAGE = SCREEN_LOCALE.slice(0, 2);
export const { SCREENSHOT_DIRECTORY } = process.env;
