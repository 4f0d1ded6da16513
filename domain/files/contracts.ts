import { z } from 'zod';
import { defineContract } from '../common/contract';
import { idSchema } from '../common/schemas';
import { MAX_PAGE_COUNT } from './limits';
import {
  MAX_ATTACHMENT_COUNT,
  stagedUploadSchema,
  UPLOAD_KINDS,
} from './StagedUpload';

export const MAX_PAGES_PER_REQUEST = 12;

/** `upload` names the caller's own staged file: `parentId` is the upload kind and `fileId` the upload id. */
export const FILE_PARENT_TYPES = ['mail', 'form', 'intake', 'upload'] as const;
export type FileParentType = (typeof FILE_PARENT_TYPES)[number];

/** A file, and the record whose access rules it follows. */
export const fileLocatorSchema = z.object({
  parentType: z.enum(FILE_PARENT_TYPES),
  parentId: idSchema,
  fileId: idSchema,
});
export type FileLocator = z.output<typeof fileLocatorSchema>;

export const PAGE_IMAGE_SIZES = ['page', 'thumbnail'] as const;
export type PageImageSize = (typeof PAGE_IMAGE_SIZES)[number];

/** `page` is 200 dpi for A4. */
export const MAX_EDGE_PIXELS_BY_SIZE: Record<PageImageSize, number> = {
  page: 2_340,
  thumbnail: 480,
};

export interface UploadLink {
  uploadId: string;
  /** Accepts a PUT whose Content-Length is the declared `sizeBytes`. */
  url: string;
}

export interface DownloadLink {
  url: string;
  fileName: string;
  mime: string;
}

export interface PageLink {
  pageIndex: number;
  /** Null if this page can't be rendered. */
  url: string | null;
}

export interface PageLinks {
  pageCount: number;
  pages: PageLink[];
}

export const createUploadLinksContract = defineContract<{
  links: UploadLink[];
}>()(
  'createUploadLinks',
  z.object({
    kind: z.enum(UPLOAD_KINDS).default('attachment'),
    files: z
      .array(
        stagedUploadSchema.pick({
          uploadId: true,
          fileName: true,
          sizeBytes: true,
        }),
      )
      .min(1)
      .max(MAX_ATTACHMENT_COUNT, 'files.countExceeded'),
  }),
);

export const getFileLinkContract = defineContract<DownloadLink>()(
  'getFileLink',
  fileLocatorSchema,
);

export const getPageLinksContract = defineContract<PageLinks>()(
  'getPageLinks',
  fileLocatorSchema.extend({
    size: z.enum(PAGE_IMAGE_SIZES),
    /** Zero-based. Indexes past the last page are ignored. */
    pageIndexes: z
      .array(
        z
          .int()
          .min(0)
          .max(MAX_PAGE_COUNT - 1),
      )
      .min(1)
      .max(MAX_PAGES_PER_REQUEST),
  }),
);

/** Deletes one of the caller's staged files before the sweep does. */
export const removeUploadContract = defineContract<null>()(
  'removeUpload',
  stagedUploadSchema.pick({ uploadId: true }),
);
