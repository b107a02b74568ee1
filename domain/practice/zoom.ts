const MAX_SCALE = 6;

interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Content scaled about the centre of its frame and then moved by `x` and `y`. */
export interface Zoom extends Point {
  scale: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

/** Moves the content by `distance`, but never so far that it leaves an edge of `frame`. */
export function panZoom({ scale, x, y }: Zoom, distance: Point, frame: Size): Zoom {
  'worklet';
  const maxX = (frame.width * (scale - 1)) / 2;
  const maxY = (frame.height * (scale - 1)) / 2;
  return {
    scale,
    x: Math.max(-maxX, Math.min(maxX, x + distance.x)),
    y: Math.max(-maxY, Math.min(maxY, y + distance.y)),
  };
}

/** Multiplies the scale by `factor` and keeps the content under `focus`, a point of `frame`. */
export function scaleZoom(zoom: Zoom, factor: number, focus: Point, frame: Size): Zoom {
  'worklet';
  const scale = Math.max(1, Math.min(MAX_SCALE, zoom.scale * factor));
  const growth = scale / zoom.scale - 1;
  const distance = {
    x: (zoom.x + frame.width / 2 - focus.x) * growth,
    y: (zoom.y + frame.height / 2 - focus.y) * growth,
  };
  return panZoom({ ...zoom, scale }, distance, frame);
}
