// Pictures of one city block from above: rows of houses, and trees in the satellite style.
import { getDrawingContext } from '../getDrawingContext';
import type { BaseMapStyle } from './baseMapStyles';
import { hashGridPoint } from './cityGrid';

const TEXTURE_SIZE = 384;
const VARIANT_COUNT = 8;
const LOTS_PER_SIDE = 8;
const MARGIN = 24;
const LOT_SIZE = (TEXTURE_SIZE - 2 * MARGIN) / LOTS_PER_SIDE;

const texturesByStyle = new Map<BaseMapStyle, BlockTextures>();

interface BlockTextures {
  blocks: OffscreenCanvas[];
  park: OffscreenCanvas;
}

function drawTexture(
  style: BaseMapStyle,
  seed: number,
  buildingDensity: number,
  treeCount: number,
) {
  const canvas = new OffscreenCanvas(TEXTURE_SIZE, TEXTURE_SIZE);
  const context = getDrawingContext<OffscreenCanvasRenderingContext2D>(canvas);
  let sequenceIndex = 0;
  const getRandom = () => hashGridPoint([seed, sequenceIndex++]);
  const pickColor = (colors: string[]) => colors[Math.floor(getRandom() * colors.length)] ?? '';

  for (let lotIndex = 0; lotIndex < LOTS_PER_SIDE ** 2; lotIndex++) {
    if (getRandom() < buildingDensity) {
      context.fillStyle = pickColor(style.roofs);
      context.fillRect(
        MARGIN + ((lotIndex % LOTS_PER_SIDE) + getRandom() * 0.2) * LOT_SIZE,
        MARGIN + (Math.floor(lotIndex / LOTS_PER_SIDE) + getRandom() * 0.2) * LOT_SIZE,
        (0.45 + getRandom() * 0.35) * LOT_SIZE,
        (0.45 + getRandom() * 0.35) * LOT_SIZE,
      );
    }
  }
  for (let treeIndex = 0; style.trees.length > 0 && treeIndex < treeCount; treeIndex++) {
    context.fillStyle = pickColor(style.trees);
    context.beginPath();
    context.arc(getRandom() * TEXTURE_SIZE, getRandom() * TEXTURE_SIZE, 5 + getRandom() * 8, 0, 7);
    context.fill();
  }
  return canvas;
}

export function getBlockTextures(style: BaseMapStyle): BlockTextures {
  const textures = texturesByStyle.get(style) ?? {
    blocks: Array.from({ length: VARIANT_COUNT }, (_, index) =>
      drawTexture(style, index + 1, 0.9 - index * 0.04, 40 + index * 36),
    ),
    park: drawTexture(style, 0, 0, 150),
  };
  texturesByStyle.set(style, textures);
  return textures;
}
