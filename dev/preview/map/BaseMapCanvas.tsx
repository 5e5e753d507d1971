import { useLayoutEffect, useRef } from 'react';

import { getDrawingContext } from '../getDrawingContext';
import { BASE_MAP_STYLES, type BaseMapStyleName } from './baseMapStyles';
import { drawBaseMap } from './drawBaseMap';
import { useMapCamera } from './MapCamera';

interface BaseMapCanvasProps {
  styleName: BaseMapStyleName;
}

export function BaseMapCanvas({ styleName }: BaseMapCanvasProps) {
  const camera = useMapCamera();
  const canvasRef = useRef<HTMLCanvasElement>(null);

  useLayoutEffect(() => {
    const canvas = canvasRef.current;
    if (!canvas) {
      return;
    }
    const context = getDrawingContext<CanvasRenderingContext2D>(canvas);
    return camera.subscribe(() => {
      // Setting the size also clears the canvas and resets its state.
      canvas.width = camera.width * devicePixelRatio;
      canvas.height = camera.height * devicePixelRatio;
      context.scale(devicePixelRatio, devicePixelRatio);
      drawBaseMap(context, camera, BASE_MAP_STYLES[styleName]);
    });
  }, [camera, styleName]);

  return <canvas ref={canvasRef} aria-hidden />;
}
