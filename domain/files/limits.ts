export const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_PAGE_COUNT = 2_000;
/** Above an A3 page at 600 dpi and a 108-megapixel photo. */
export const MAX_IMAGE_MEGAPIXELS = 120;
/** Lower than MAX_IMAGE_MEGAPIXELS, because a HEIC image is decoded whole in memory. */
export const MAX_HEIC_MEGAPIXELS = 51;
