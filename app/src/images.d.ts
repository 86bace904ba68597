declare module '*.png' {
  /** Metro gives an image as the number of its asset. */
  const asset: number;
  export default asset;
}
