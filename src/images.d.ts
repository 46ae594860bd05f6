declare module '*.png' {
  /** The asset id that Metro assigns to the image. */
  const assetId: number;
  export default assetId;
}
