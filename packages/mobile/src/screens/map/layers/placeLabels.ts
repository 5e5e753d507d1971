// Chooses a side for each vehicle's label so that no label covers a marker or another label.
import {
  getLabelWidth,
  LABEL_HEIGHT,
  LABEL_OFFSET,
  VEHICLE_DIAMETER,
} from '../../../components/map/markerSizes';
import type { Point } from '../../../components/map/projection';

const PLACEMENTS = ['below', 'above'] as const;

export type LabelPlacement = (typeof PLACEMENTS)[number];

export interface LabelRequest {
  id: string;
  text: string;
  point: Point;
  /** A required label may run under a marker if neither side is free. */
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
  const markerBoxes = markerPoints.map(point => ({
    ...point,
    width: VEHICLE_DIAMETER,
    height: VEHICLE_DIAMETER,
  }));
  const labelBoxes: Box[] = [];
  const placements = new Map<string, LabelPlacement>();
  for (const request of requests) {
    const isClearOf = (boxes: Box[]) => (candidate: LabelPlacement) => {
      const labelBox = getLabelBox(request, candidate);
      return !boxes.some(box => doBoxesOverlap(box, labelBox));
    };
    const candidates = PLACEMENTS.filter(isClearOf(labelBoxes));
    const placement =
      candidates.find(isClearOf(markerBoxes)) ?? (request.isRequired ? candidates[0] : undefined);
    if (placement) {
      labelBoxes.push(getLabelBox(request, placement));
      placements.set(request.id, placement);
    }
  }
  return placements;
}
