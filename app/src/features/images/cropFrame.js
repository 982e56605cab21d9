// A frame's edges are shares of the picture, from 0 to 1.
export const WHOLE = { left: 0, top: 0, right: 1, bottom: 1 };

const SMALLEST = 0.15;
const BOUNDS = {
  left: frame => [0, frame.right - SMALLEST],
  right: frame => [frame.left + SMALLEST, 1],
  top: frame => [0, frame.bottom - SMALLEST],
  bottom: frame => [frame.top + SMALLEST, 1],
};

export function withEdgeMoved(frame, edge, by) {
  const [least, most] = BOUNDS[edge](frame);
  return {
    ...frame,
    [edge]: Math.min(Math.max(frame[edge] + by, least), most),
  };
}

export const inPixels = ({ left, top, right, bottom }, { width, height }) => ({
  x: left * width,
  y: top * height,
  width: (right - left) * width,
  height: (bottom - top) * height,
});
