import { NO_ZOOM, panZoom, scaleZoom } from '../zoom';

const FRAME = { width: 400, height: 600 };
const TOP_LEFT = { x: 0, y: 0 };

test('zooming at a corner keeps that corner in place', () => {
  expect(scaleZoom(NO_ZOOM, 2, TOP_LEFT, FRAME)).toEqual({ scale: 2, x: 200, y: 300 });
});

test('zooming out stops at the centred original size', () => {
  expect(scaleZoom({ scale: 2, x: 200, y: 300 }, 0.1, TOP_LEFT, FRAME)).toEqual(NO_ZOOM);
});

test('zooming in stops at six times the size', () => {
  expect(scaleZoom(NO_ZOOM, 50, TOP_LEFT, FRAME).scale).toBe(6);
});

test('panning stops at the edges of the frame', () => {
  const zoom = panZoom({ scale: 2, x: 0, y: 0 }, { x: -900, y: 900 }, FRAME);

  expect(zoom).toEqual({ scale: 2, x: -200, y: 300 });
});
