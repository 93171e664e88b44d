/** Resolves once what has been rendered so far is on screen. A hidden page draws no frames. */
export function afterFrame(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}
