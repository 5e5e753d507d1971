import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';

import type { MapViewProps } from '../../../packages/mobile/src/platform/map/types';
import { BaseMapCanvas } from './BaseMapCanvas';
import { MapCamera, MapCameraContext } from './MapCamera';
import { UserLocationDot } from './UserLocationDot';

export function PreviewMapView({ ref, children, ...props }: MapViewProps) {
  const elementRef = useRef<HTMLDivElement>(null);
  const [camera, setCamera] = useState<MapCamera | null>(null);
  const getProps = useEffectEvent(() => props);

  useEffect(() => {
    const element = elementRef.current;
    if (!element) {
      return;
    }
    const newCamera: MapCamera = new MapCamera(element, {
      isGestureAllowed: () => getProps().scrollEnabled,
      onPanDrag: () => getProps().onPanDrag?.(),
      onIdle: () => getProps().onRegionChangeComplete(newCamera.getRegion()),
    });
    newCamera.padding = getProps().mapPadding;
    newCamera.move(getProps().initialCamera, false);
    setCamera(newCamera);
    return () => newCamera.dispose();
  }, []);

  useEffect(() => {
    const element = elementRef.current;
    if (!camera || !element) {
      return;
    }
    const observer = new ResizeObserver(() => {
      const { clientWidth, clientHeight } = element;
      const isChanged =
        clientWidth !== camera.width ||
        clientHeight !== camera.height ||
        props.mapPadding !== camera.padding;
      // The navigator hides an inactive screen, which makes its size zero.
      if (isChanged && clientWidth > 0) {
        camera.updateLayout(props.mapPadding);
      }
    });
    observer.observe(element);
    return () => observer.disconnect();
  }, [camera, props.mapPadding]);

  useImperativeHandle(
    ref,
    () => ({
      setCamera: change => camera?.move(change, false),
      animateCamera: change => camera?.move(change, true),
    }),
    [camera],
  );

  useEffect(() => {
    if (camera) {
      getProps().onMapReady();
    }
  }, [camera]);

  return (
    <div
      ref={elementRef}
      className="map"
      data-testid="map"
      data-map-type={props.mapType}
      onClick={() => props.onPress?.()}
    >
      {camera && (
        <MapCameraContext value={camera}>
          <BaseMapCanvas styleName={props.mapType === 'hybrid' ? 'satellite' : props.colorScheme} />
          {props.showsUserLocation && <UserLocationDot />}
          {children}
        </MapCameraContext>
      )}
    </div>
  );
}
