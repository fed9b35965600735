import { colors } from '@mohir-usta/common/colors';

const IMAGE_SIZE = 540;
const TILE_SIZE = 60;

/** Returns a JPEG data URI of a heater on a randomly tiled wall, in place of a camera photo. */
export function drawSamplePhoto(): string {
  const canvas = Object.assign(document.createElement('canvas'), {
    width: IMAGE_SIZE,
    height: IMAGE_SIZE,
  });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('Canvas has no 2d context');

  const fillShape = (
    color: string,
    x: number,
    y: number,
    width: number,
    height: number,
    radius = 0,
  ): void => {
    context.fillStyle = color;
    context.beginPath();
    context.roundRect(x, y, width, height, radius);
    context.fill();
  };

  const hue = Math.random() * 360;
  for (let x = 0; x < IMAGE_SIZE; x += TILE_SIZE) {
    for (let y = 0; y < IMAGE_SIZE; y += TILE_SIZE) {
      fillShape(`hsl(${hue} 22% ${78 + Math.random() * 9}%)`, x, y, TILE_SIZE, TILE_SIZE);
    }
  }
  context.translate(130 + Math.random() * 80, 70);
  fillShape(colors.hotPipe, 54, 300, 16, 200);
  fillShape(colors.coldPipe, 130, 300, 16, 200);
  fillShape(colors.card, 0, 0, 200, 320, 68);
  fillShape(colors.primary, 66, 70, 68, 68, 34);
  fillShape(colors.accent, 96, 82, 8, 26, 4);
  fillShape(colors.accent, 62, 244, 76, 24, 12);
  return canvas.toDataURL('image/jpeg', 0.8);
}
