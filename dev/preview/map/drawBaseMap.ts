import type { Point } from '../../../packages/mobile/src/components/map/projection';
import type { BaseMapStyle } from './baseMapStyles';
import { getBlockTextures } from './blockTextures';
import {
  getStreetName,
  type GridPoint,
  hashGridPoint,
  HIGHWAYS,
  isInCity,
  isInPark,
  isMajorStreet,
  JORDAN_RIVER,
  PARKS,
  toGridLatLng,
  toGridPoint,
} from './cityGrid';
import type { MapCamera } from './MapCamera';

/** Streets closer together than this are thinned out. */
const MIN_STREET_SPACING_PIXELS = 8;
const OPAQUE_STREET_SPACING_PIXELS = 26;
/** The share of blocks outside the city that are drawn as parks. */
const PARK_FRACTION = 0.04;
const MIN_LABEL_ZOOM = { park: 13.4, majorStreet: 13.8, street: 15 };
const STREET_LABEL_SPACING_PIXELS = 260;

interface Scene {
  context: CanvasRenderingContext2D;
  camera: MapCamera;
  style: BaseMapStyle;
  blockPixels: number;
  /** The number of blocks between two drawn streets. */
  step: number;
  /** The grid indexes of the drawn streets, with one beyond each edge. */
  columns: number[];
  rows: number[];
  project: (point: GridPoint) => Point;
}

function listMultiples(from: number, to: number, step: number): number[] {
  const first = Math.floor(from / step);
  return Array.from({ length: Math.ceil(to / step) - first + 1 }, (_, i) => (first + i) * step);
}

function getRectangle({ project }: Scene, from: GridPoint, to: GridPoint, inset = 0) {
  const start = project(from);
  const end = project(to);
  const width = end.x - start.x - 2 * inset;
  const height = end.y - start.y - 2 * inset;
  return [start.x + inset, start.y + inset, width, height] as const;
}

function drawBlocks(scene: Scene): void {
  const { context, camera, style, step } = scene;
  const textures = camera.zoom >= style.minBuildingZoom ? getBlockTextures(style).blocks : [];
  context.fillStyle = style.park;
  for (const east of scene.columns) {
    for (const south of scene.rows) {
      const hash = hashGridPoint([east, south]);
      const texture = textures[Math.floor(hash * textures.length)];
      if (hash < PARK_FRACTION && !isInCity([east, south])) {
        context.fillRect(...getRectangle(scene, [east, south], [east + step, south + step]));
      } else if (texture) {
        const rectangle = getRectangle(scene, [east, south], [east + step, south + step]);
        context.drawImage(texture, ...rectangle);
      }
    }
  }
}

function getStreetWidth({ blockPixels, step }: Scene, isMajor: boolean): number {
  return (blockPixels * step) ** 0.72 * (isMajor ? 0.52 : 0.22);
}

function drawStreets(scene: Scene): void {
  const { context, camera, project, step } = scene;
  // Minor streets fade as they close up, so that the grid does not compete with the routes.
  const minorOpacity = Math.min(1, (scene.blockPixels * step) / OPAQUE_STREET_SPACING_PIXELS);
  const selectStreetStyle = (isMajor: boolean) => {
    context.globalAlpha = isMajor ? 1 : minorOpacity;
    return getStreetWidth(scene, isMajor);
  };
  context.fillStyle = scene.style.road;
  for (const east of scene.columns) {
    const width = selectStreetStyle(isMajorStreet('northSouth', east / step));
    context.fillRect(project([east, 0]).x - width / 2, 0, width, camera.height);
  }
  for (const south of scene.rows) {
    const width = selectStreetStyle(isMajorStreet('eastWest', south / step));
    context.fillRect(0, project([0, south]).y - width / 2, camera.width, width);
  }
  context.globalAlpha = 1;
}

function drawParks(scene: Scene): void {
  const { context, style } = scene;
  const inset = getStreetWidth(scene, false) / 2 / scene.step;
  context.fillStyle = style.park;
  for (const { from, to } of PARKS) {
    const rectangle = getRectangle(scene, from, to, inset);
    context.beginPath();
    context.roundRect(...rectangle, inset * 1.5);
    context.fill();
    if (style.trees.length > 0) {
      for (const east of listMultiples(from[0], to[0] - 1, 1)) {
        for (const south of listMultiples(from[1], to[1] - 1, 1)) {
          const block = getRectangle(scene, [east, south], [east + 1, south + 1]);
          context.drawImage(getBlockTextures(style).park, ...block);
        }
      }
    }
  }
}

function drawCurve({ context, project }: Scene, path: GridPoint[], color: string, width: number) {
  const points = path.map(project);
  context.beginPath();
  points.forEach((point, index) => {
    const next = points[index + 1] ?? point;
    context.quadraticCurveTo(point.x, point.y, (point.x + next.x) / 2, (point.y + next.y) / 2);
  });
  context.strokeStyle = color;
  context.lineWidth = width;
  context.stroke();
}

function drawLabel({ context, style, project }: Scene, text: string, at: GridPoint, angle = 0) {
  const { x, y } = project(at);
  context.save();
  context.translate(x, y);
  context.rotate(angle);
  context.font = '500 10px "Inter Variable", sans-serif';
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.lineJoin = 'round';
  context.lineWidth = 2.5;
  context.strokeStyle = style.labelHalo;
  context.fillStyle = style.label;
  context.strokeText(text, 0, 0);
  context.fillText(text, 0, 0);
  context.restore();
}

function drawLabels(scene: Scene): void {
  const { zoom } = scene.camera;
  if (zoom < MIN_LABEL_ZOOM.park) {
    return;
  }
  for (const { name, from, to } of PARKS) {
    if ((to[0] - from[0]) * scene.blockPixels > name.length * 4) {
      drawLabel(scene, name, [(from[0] + to[0]) / 2, (from[1] + to[1]) / 2]);
    }
  }
  const labelStep = Math.ceil(STREET_LABEL_SPACING_PIXELS / scene.blockPixels);
  const getMinZoom = (isMajor: boolean) => MIN_LABEL_ZOOM[isMajor ? 'majorStreet' : 'street'];
  for (const east of scene.columns) {
    for (const south of scene.rows) {
      if (!isInCity([east, south]) || isInPark([east + 0.5, south + 0.5])) {
        continue;
      }
      if (south % labelStep === 0 && zoom >= getMinZoom(isMajorStreet('northSouth', east))) {
        drawLabel(scene, getStreetName('northSouth', east), [east, south + 0.5], -Math.PI / 2);
      }
      if ((east + 1) % labelStep === 0 && zoom >= getMinZoom(isMajorStreet('eastWest', south))) {
        drawLabel(scene, getStreetName('eastWest', south), [east + 0.5, south]);
      }
    }
  }
}

export function drawBaseMap(
  context: CanvasRenderingContext2D,
  camera: MapCamera,
  style: BaseMapStyle,
): void {
  const project = (point: GridPoint) => camera.toScreenPoint(toGridLatLng(point));
  const [west, north] = toGridPoint(camera.toCoordinate({ x: 0, y: 0 }));
  const [east, south] = toGridPoint(camera.toCoordinate({ x: camera.width, y: camera.height }));
  const blockPixels = project([1, 0]).x - project([0, 0]).x;
  const step = 2 ** Math.max(0, Math.ceil(Math.log2(MIN_STREET_SPACING_PIXELS / blockPixels)));
  const columns = listMultiples(west, east, step);
  const rows = listMultiples(north, south, step);
  const scene = { context, camera, style, blockPixels, step, columns, rows, project };

  context.imageSmoothingQuality = 'high';
  context.fillStyle = style.land;
  context.fillRect(0, 0, camera.width, camera.height);
  drawBlocks(scene);
  drawStreets(scene);
  drawParks(scene);
  drawCurve(scene, JORDAN_RIVER, style.water, blockPixels ** 0.72 * 0.9);
  for (const highway of HIGHWAYS) {
    drawCurve(scene, highway, style.highway, blockPixels ** 0.72 * 0.5);
  }
  drawLabels(scene);
}
