import type { GrayImage } from '../../../domain/reading/image/GrayImage';
import type { OcrEngine } from '../../../domain/reading/OcrEngine';
import type { LocalFile } from '../LocalFile';

export interface OcrAdapter {
  /** Loads the bundled model on first use. */
  loadEngine(): Promise<OcrEngine>;
  /** Decodes an image file, shrunk to at most `MAX_IMAGE_SIDE`. */
  loadImage(uri: LocalFile['uri']): Promise<GrayImage>;
}
