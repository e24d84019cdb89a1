import { useId } from 'react';
import type { GestureResponderEvent, PressableProps } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 400;
const DOUBLE_TAP_RADIUS = 20;

let previousTouch = { controlId: '', pageX: 0, pageY: 0, timestamp: -Infinity };
let isTapThrough = false;

function recordTouch(controlId: string, { nativeEvent, timeStamp }: GestureResponderEvent): void {
  const { pageX, pageY } = nativeEvent.changedTouches[0] ?? nativeEvent;
  // Unlike the synthetic timeStamp, the native one is not delayed while the first tap's screen renders.
  const timestamp = nativeEvent.timestamp || timeStamp;
  isTapThrough =
    controlId !== previousTouch.controlId &&
    timestamp - previousTouch.timestamp < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(pageX - previousTouch.pageX, pageY - previousTouch.pageY) < DOUBLE_TAP_RADIUS;
  if (!isTapThrough) previousTouch = { controlId, pageX, pageY, timestamp };
}

function acceptPress(): boolean {
  const isAccepted = !isTapThrough;
  isTapThrough = false;
  return isAccepted;
}

/**
 * Ignores the second tap of a double tap when the first put another control at that position:
 * a double tap on a sheet's Done must not press the Approve button behind the sheet.
 */
export function useTapThroughGuard(
  onPress: PressableProps['onPress'],
): Pick<PressableProps, 'onPress' | 'onTouchStart'> {
  const controlId = useId();
  return {
    onTouchStart: (event) => recordTouch(controlId, event),
    onPress(event) {
      if (acceptPress()) onPress?.(event);
    },
  };
}
