/** Lets the screen be drawn, and a tap be heard. */
export function rest(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
