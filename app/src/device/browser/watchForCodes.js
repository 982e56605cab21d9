import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';
import { duringOwnDialog } from '../foreground';

const PAUSE_BETWEEN_FRAMES_MS = 150;

// By default it would fetch its wasm from a public host.
prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });

async function readFrame(video, canvas) {
  const { videoWidth: width, videoHeight: height } = video;
  Object.assign(canvas, { width, height });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  context.drawImage(video, 0, 0);
  const codes = await readBarcodes(context.getImageData(0, 0, width, height), {
    formats: ['QRCode'],
  });
  return codes[0]?.text;
}

/** Shows the camera in `video` and reports each QR code that it sees, until `signal` aborts. */
export async function watchForCodes(video, onCode, signal) {
  const stream = await duringOwnDialog(() =>
    navigator.mediaDevices.getUserMedia({
      video: { facingMode: 'environment' },
    }),
  );
  try {
    signal.throwIfAborted();
    video.srcObject = stream;
    await video.play();
    const canvas = document.createElement('canvas');
    while (!signal.aborted) {
      const text = await readFrame(video, canvas);
      if (text && !signal.aborted) {
        onCode(text);
      }
      await new Promise(resolve =>
        setTimeout(resolve, PAUSE_BETWEEN_FRAMES_MS),
      );
    }
  } finally {
    stream.getTracks().forEach(track => track.stop());
  }
}
