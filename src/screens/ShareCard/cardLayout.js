export const PICTURE_SIZE_PX = { width: 1080, height: 1920 };

/** The layout in points. A screen with two pixels per point can then capture it without upscaling. */
export const CARD_SIZE = { width: 540, height: 960 };
export const CARD_MARGIN = 40;
