import type { LocalFile } from './LocalFile';

/** Clockwise degrees. */
export type Rotation = 0 | 90 | 180 | 270;

export interface ResizeOptions {
  /** Limit for the longer edge, in pixels. An image is never enlarged. */
  maxEdgePixels: number;
  /** JPEG quality, from 1 to 100. */
  quality: number;
  rotation?: Rotation;
}

export interface LocalImage extends LocalFile {
  width: number;
  height: number;
}

export interface ImageResizer {
  /** Writes a temporary JPEG with the EXIF orientation applied to its pixels. */
  resizeToJpeg(file: LocalFile, options: ResizeOptions): Promise<LocalImage>;
}
