import { Animated } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

interface ZoomGesture {
  gesture: ComposedGesture;
  scale: Animated.Value;
  translation: Animated.ValueXY;
}

function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Pinch or double-tap zooms, a drag pans a zoomed photo, and a swipe leaves an unzoomed one. */
export function createZoomGesture(
  viewport: { width: number; height: number },
  onSwipe: (step: 1 | -1) => void,
): ZoomGesture {
  const scale = new Animated.Value(1);
  const translation = new Animated.ValueXY();
  const transform = { scale: 1, x: 0, y: 0 };

  function applyTransform(nextScale: number, x: number, y: number): void {
    transform.scale = clampValue(nextScale, 1, MAX_SCALE);
    const maxX = (viewport.width * (transform.scale - 1)) / 2;
    const maxY = (viewport.height * (transform.scale - 1)) / 2;
    transform.x = clampValue(x, -maxX, maxX);
    transform.y = clampValue(y, -maxY, maxY);
    scale.setValue(transform.scale);
    translation.setValue(transform);
  }

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange((event) =>
      applyTransform(transform.scale * event.scaleChange, transform.x, transform.y),
    );
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .onStart(() => applyTransform(transform.scale > 1 ? 1 : DOUBLE_TAP_SCALE, 0, 0));
  const pan = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .onChange((event) =>
      applyTransform(transform.scale, transform.x + event.changeX, transform.y + event.changeY),
    )
    .onEnd(({ translationX }) => {
      if (transform.scale === 1 && Math.abs(translationX) > MIN_SWIPE_DISTANCE)
        onSwipe(translationX < 0 ? 1 : -1);
    });

  return { gesture: Gesture.Simultaneous(pinch, doubleTap, pan), scale, translation };
}
