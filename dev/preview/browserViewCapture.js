import { toPng } from 'html-to-image';

export const browserViewCapture = {
  captureView: (ref, { width, height }) =>
    toPng(ref.current, { canvasWidth: width, canvasHeight: height, pixelRatio: 1 }),
};
