/** Resolves after the next frame is drawn, so that a busy state shows before synchronous work. */
export function waitForPaint() {
  return new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
}
