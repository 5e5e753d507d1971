// The gallery is the browser's file chooser, and the camera draws a portrait. Open the preview
// with `?camera=denied` or `?gallery=denied` for a refused permission.
import {
  PHOTO_SIZE_PIXELS,
  type PhotoPicker,
} from '../../packages/mobile/src/platform/photoPicker/types';
import { getDrawingContext } from './getDrawingContext';

const JPEG_QUALITY = 0.85;
const searchParameters = new URLSearchParams(window.location.search);

function chooseImageFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.onchange = input.oncancel = () => {
      resolve(input.files?.[0]);
    };
    input.click();
  });
}

function drawCenterCrop(context: OffscreenCanvasRenderingContext2D, image: ImageBitmap): void {
  const scale = PHOTO_SIZE_PIXELS / Math.min(image.width, image.height);
  const width = image.width * scale;
  const height = image.height * scale;
  const left = (PHOTO_SIZE_PIXELS - width) / 2;
  const top = (PHOTO_SIZE_PIXELS - height) / 2;
  context.drawImage(image, left, top, width, height);
}

/** The background hue is random, so that a new photo is told apart from the previous one. */
function drawPortrait(context: OffscreenCanvasRenderingContext2D): void {
  const shapes: [color: string, path: string][] = [
    [`hsl(${String(Math.random() * 360)} 55% 78%)`, 'M0 0h512v512H0z'],
    ['#2F3B52', 'M72 512a184 160 0 0 1 368 0z'],
    ['#B97F5C', 'M216 290h80v72a40 36 0 0 1-80 0z'],
    ['#CF9670', 'M164 216a92 108 0 1 0 184 0a92 108 0 1 0-184 0z'],
    [
      '#35261F',
      'M158 226c-24-176 220-176 196 0-14-24-22-44-28-66-40 20-90 24-140 14-6 18-14 36-28 52z',
    ],
  ];
  for (const [color, path] of shapes) {
    context.fillStyle = color;
    context.fill(new Path2D(path));
  }
}

export const previewPhotoPicker: PhotoPicker = {
  async pickPhoto(source) {
    if (searchParameters.get(source) === 'denied') {
      return { status: 'denied' };
    }
    const canvas = new OffscreenCanvas(PHOTO_SIZE_PIXELS, PHOTO_SIZE_PIXELS);
    const context = getDrawingContext<OffscreenCanvasRenderingContext2D>(canvas);
    if (source === 'camera') {
      drawPortrait(context);
    } else {
      const imageFile = await chooseImageFile();
      if (!imageFile) {
        return { status: 'cancelled' };
      }
      drawCenterCrop(context, await createImageBitmap(imageFile));
    }
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
    const file = new File([jpeg], 'photo.jpg', { type: jpeg.type });
    return {
      status: 'picked',
      photo: { uri: URL.createObjectURL(file), sizeBytes: file.size, file },
    };
  },
};
