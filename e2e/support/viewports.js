export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 320, height: 640 };
export const TABLET_LANDSCAPE = { width: 1112, height: 834 };
export const TABLET_PORTRAIT = { width: 834, height: 1112 };
export const PHONE_LANDSCAPE = { width: 844, height: 390 };
