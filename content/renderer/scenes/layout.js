export const FRAME = { x: 0, y: 0, width: 720, height: 1280 };
export const CENTER_X = FRAME.width / 2;

/** The area that the Player's controls and captions leave free, and that no phone crops. */
export const TEXT_AREA = { x: 90, y: 230, width: 540, height: 570 };
