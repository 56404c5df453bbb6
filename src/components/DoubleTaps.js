const DOUBLE_TAP_TIME = 350;
const DOUBLE_TAP_REACH = 32;

let last = {};

/**
 * Whether a press is the second of a double tap. That goes by the place, not the
 * control, since the first tap often puts another control under the finger.
 */
export const isSecondTap = event => {
  const {pageX: x, pageY: y, timestamp} = event?.nativeEvent ?? {};
  const at = timestamp ?? event?.timeStamp;
  const isSecond =
    at - last.at < DOUBLE_TAP_TIME &&
    Math.hypot(x - last.x, y - last.y) < DOUBLE_TAP_REACH;
  if (!isSecond) {
    last = {x, y, at};
  }
  return isSecond;
};
