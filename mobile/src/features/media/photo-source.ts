/** A picture as the picker, the camera or the clipboard gives it. */
export interface PhotoSource {
  uri: string;
  /** The upright size in pixels, or 0 if this device cannot read the file. */
  width: number;
  height: number;
  fileName?: string | null;
  mimeType?: string;
}

/** A band of a picture at its full width, in pixels. */
export interface Band {
  top: number;
  height: number;
}

/** The part of a picture to encode, and the size and quality (0 to 1) to give it. */
export interface Encoding {
  band: Band;
  size: { width: number; height: number };
  quality: number;
}
