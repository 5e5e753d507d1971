// Marker dimensions in points. A marker's root view needs an explicit size.
export const VEHICLE_DIAMETER = 30;
export const TOUCH_TARGET_SIZE = 48;
export const LABEL_HEIGHT = 20;
/** The distance from a label's coordinate to its nearest edge. */
export const LABEL_OFFSET = 17;

const LABEL_CHARACTER_WIDTH = 7;
const LABEL_PADDING = 18;
const MAX_LABEL_WIDTH = 168;

/** Return an upper estimate of the width of a label. Longer text is truncated. */
export function getLabelWidth(text: string): number {
  return Math.min(MAX_LABEL_WIDTH, text.length * LABEL_CHARACTER_WIDTH + LABEL_PADDING);
}
