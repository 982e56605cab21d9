import { writeFile } from 'node:fs/promises';
import QRCode from 'qrcode';
import sharp from 'sharp';

const WIDTH = 640;
const HEIGHT = 480;
const NO_COLOUR = 128;

/** Writes a film of one frame for Chromium's fake camera: a QR code on white, or white alone. */
export async function writeQrVideo(path, text) {
  const code = text
    ? [{ input: await QRCode.toBuffer(text, { width: 240 }) }]
    : [];
  const picture = await sharp({
    create: { width: WIDTH, height: HEIGHT, channels: 3, background: 'white' },
  })
    .composite(code)
    .png()
    .toBuffer();
  await writeFile(path, [
    `YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`,
    await sharp(picture).extractChannel(0).raw().toBuffer(),
    Buffer.alloc((WIDTH * HEIGHT) / 2, NO_COLOUR),
  ]);
}
