import type { LocalFile } from './LocalFile';

/** Both operations also resolve if the user cancels. */
export interface FileSharer {
  /** Opens the system's share sheet. The recipient sees `file.fileName`. */
  share(file: LocalFile): Promise<void>;
  /** Opens a PDF in the system interface that offers printing. */
  print(file: LocalFile): Promise<void>;
}
