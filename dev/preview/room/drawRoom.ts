/** A pinhole projection of a room, seen unmirrored from the child's eye height. */
import { API_URL } from '../apiUrl';
import type { RoomState } from '../previewState';
import bodyUrl from './body.svg';
import roomUrl from './room.svg';

export const FRAME_SIZE = { width: 1080, height: 1920 };
export const FOCAL_LENGTH_PX = 1400;

// A figure is drawn in the pixel coordinates of scikit-image's `astronaut` photo.
const PUPILS = { R: { x: 203.9, y: 101.4 }, L: { x: 247, y: 103.9 } };
const PHOTO_IPD_PX = Math.hypot(
  PUPILS.L.x - PUPILS.R.x,
  PUPILS.L.y - PUPILS.R.y,
);
const HEAD_OUTLINE = new Path2D(
  'M232 17Q252 18 266 28Q294 38 298 66Q306 104 279 129Q276 137 267 137Q265 153 256 166L253 186Q222 197 188 180L186 155L183 132Q174 131 171 118Q151 106 155 72Q158 48 190 35Q196 22 232 17Z',
);
/** The viewBox of body.svg. */
const BODY_BOUNDS = [0, 160, 440, 860] as const;
const PATCH_COLOR = '#27406b';

interface Figure {
  distanceM: number;
  /** Offset of the point between the pupils from the optical axis, to the right and down. */
  offsetM: { x: number; y: number };
  ipdMm: number;
  coveredEye: RoomState['coveredEye'];
}

interface RoomImages {
  room: HTMLImageElement;
  body: HTMLImageElement;
  face: HTMLImageElement;
}

async function loadImage(url: string): Promise<HTMLImageElement> {
  const image = new Image();
  image.crossOrigin = 'anonymous';
  image.src = url;
  await image.decode();
  return image;
}

let cachedImages: RoomImages | undefined;

async function getImages(): Promise<RoomImages> {
  cachedImages ??= {
    room: await loadImage(roomUrl),
    body: await loadImage(bodyUrl),
    face: await loadImage(`${API_URL}/dev/face.png`),
  };
  return cachedImages;
}

/** Returns the figures from the farthest to the nearest. */
function getFigures(state: RoomState): Figure[] {
  const { distanceM, ipdMm, coveredEye } = state;
  const figures: Figure[] = [];
  if (state.secondPerson === 'besideChild') {
    figures.push({
      distanceM,
      offsetM: { x: 0.55, y: -0.1 },
      ipdMm: 57,
      coveredEye: 'none',
    });
  }
  if (state.isChildPresent) {
    figures.push({ distanceM, offsetM: { x: 0, y: 0 }, ipdMm, coveredEye });
  }
  if (state.secondPerson === 'besidePhone') {
    figures.push({
      distanceM: 0.9,
      offsetM: { x: 0.28, y: -0.3 },
      ipdMm: 63,
      coveredEye: 'none',
    });
  }
  return figures;
}

function drawFigure(
  context: CanvasRenderingContext2D,
  images: RoomImages,
  figure: Figure,
): void {
  const pixelsPerMeter = FOCAL_LENGTH_PX / figure.distanceM;
  const scale = (pixelsPerMeter * figure.ipdMm) / 1000 / PHOTO_IPD_PX;

  context.save();
  context.translate(
    FRAME_SIZE.width / 2 + figure.offsetM.x * pixelsPerMeter,
    FRAME_SIZE.height / 2 + figure.offsetM.y * pixelsPerMeter,
  );
  context.scale(scale, scale);
  context.translate(
    -(PUPILS.R.x + PUPILS.L.x) / 2,
    -(PUPILS.R.y + PUPILS.L.y) / 2,
  );
  context.drawImage(images.body, ...BODY_BOUNDS);
  context.clip(HEAD_OUTLINE);
  context.drawImage(images.face, 0, 0);
  context.fillStyle = PATCH_COLOR;
  for (const [eye, pupil] of Object.entries(PUPILS)) {
    if (figure.coveredEye === eye || figure.coveredEye === 'both') {
      context.beginPath();
      context.ellipse(pupil.x, pupil.y, 20, 17, 0, 0, 2 * Math.PI);
      context.fill();
    }
  }
  context.restore();
}

export async function drawRoom(
  canvas: HTMLCanvasElement,
  state: RoomState,
): Promise<void> {
  const images = await getImages();
  const context = canvas.getContext('2d')!;
  context.imageSmoothingQuality = 'high';
  context.drawImage(images.room, 0, 0);
  getFigures(state).forEach(figure => drawFigure(context, images, figure));
  context.fillStyle = `rgb(0 0 0 / ${1 - state.lightLevel})`;
  context.fillRect(0, 0, canvas.width, canvas.height);
}
