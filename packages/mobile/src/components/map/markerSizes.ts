// Marker dimensions in points. A marker's root view needs an explicit size.
export const VEHICLE_DIAMETER = 26;
export const SELECTED_VEHICLE_DIAMETER = 32;
export const TOUCH_TARGET_SIZE = 48;
export const LABEL_HEIGHT = 18;
/** The distance from a label's coordinate to its nearest edge. */
export const LABEL_OFFSET = 14;

const LABEL_PADDING = 14;
const MAX_LABEL_WIDTH = 190;

function getCharacterWidth(character: string): number {
  if (/[ ·.,:fijlrt]/.test(character)) {
    return 4.2;
  }
  if (/[a-ln-vx-z0-9]/.test(character)) {
    return 7;
  }
  return /[A-LN-VX-Z]/.test(character) ? 8.4 : 11;
}

/** Returns an upper estimate of the width of a label in the caption font. Longer text is truncated. */
export function getLabelWidth(text: string): number {
  const textWidth = [...text].reduce((sum, character) => sum + getCharacterWidth(character), 0);
  return Math.min(MAX_LABEL_WIDTH, Math.ceil(textWidth) + LABEL_PADDING);
}
