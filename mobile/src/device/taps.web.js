/** A key or a screen reader also clicks, but with a click count of 0. */
export const readTap = ({nativeEvent: {detail, clientX, clientY, timeStamp}}) =>
  detail > 0 ? {x: clientX, y: clientY, time: timeStamp} : null;
