// Chooses a side for each vehicle's label so that no label covers a marker or another label.
import {
  getLabelWidth,
  LABEL_HEIGHT,
  LABEL_OFFSET,
  VEHICLE_DIAMETER,
} from '../../../components/map/markerSizes';
import type { Point } from '../../../components/map/projection';

/** Markers are round, so a label may enter the corners of their squares. */
const MARKER_SIZE = VEHICLE_DIAMETER - 4;
const PLACEMENTS = ['below', 'above'] as const;

export type LabelPlacement = (typeof PLACEMENTS)[number];

export interface LabelRequest {
  id: string;
  text: string;
  point: Point;
  /** Shows the label below its marker if neither side is free. */
  isRequired: boolean;
}

interface Box extends Point {
  width: number;
  height: number;
}

function doBoxesOverlap(first: Box, second: Box): boolean {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2
  );
}

function getLabelBox({ point, text }: LabelRequest, placement: LabelPlacement): Box {
  const offset = LABEL_OFFSET + LABEL_HEIGHT / 2;
  return {
    x: point.x,
    y: point.y + (placement === 'below' ? offset : -offset),
    width: getLabelWidth(text),
    height: LABEL_HEIGHT,
  };
}

/** Earlier `requests` take precedence. A label that has no free side is missing from the result. */
export function placeLabels(
  requests: readonly LabelRequest[],
  markerPoints: readonly Point[],
): Map<string, LabelPlacement> {
  const boxes = markerPoints.map(point => ({ ...point, width: MARKER_SIZE, height: MARKER_SIZE }));
  const placements = new Map<string, LabelPlacement>();
  for (const request of requests) {
    const freePlacement = PLACEMENTS.find(candidate => {
      const labelBox = getLabelBox(request, candidate);
      return !boxes.some(box => doBoxesOverlap(box, labelBox));
    });
    const placement = freePlacement ?? (request.isRequired ? 'below' : undefined);
    if (placement) {
      boxes.push(getLabelBox(request, placement));
      placements.set(request.id, placement);
    }
  }
  return placements;
}
