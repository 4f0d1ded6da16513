import type { LocalFile } from '../../services/LocalFile';
import { findDeviceImage } from '../files/createLocalPageSource';

/** The first photo or camera scan, which needs no network, else the first of `files`. */
export function findFirstScan(files: readonly LocalFile[]): LocalFile | null {
  return files.find(file => findDeviceImage(file) !== null) ?? files[0] ?? null;
}
