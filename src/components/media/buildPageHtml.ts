interface PageImage {
  /** A base64 `data:` URL. */
  url: string;
  width: number;
  height: number;
}

export interface PageTransform {
  /** 1 fits the page to the view's width, up to MAX_FITTED_WIDTH_PIXELS. */
  zoom: number;
  /** Clockwise degrees, a multiple of 90. */
  rotation: number;
}

const MARGIN_PIXELS = 16;
const MAX_FITTED_WIDTH_PIXELS = 840;

/** A document that shows one page image. It holds no text, so nothing needs escaping. */
export function buildPageHtml(
  { url, width, height }: PageImage,
  { zoom, rotation }: PageTransform,
  backgroundColor: string,
): string {
  const isSideways = rotation % 180 !== 0;
  const aspectRatio = isSideways ? height / width : width / height;
  const margins = `${2 * MARGIN_PIXELS}px`;
  const boxWidth = `calc(${zoom} * min(100vw - ${margins}, ${MAX_FITTED_WIDTH_PIXELS}px))`;
  const boxHeight = `calc(${boxWidth} / ${aspectRatio})`;
  return `<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1, maximum-scale=6">
<style>
  body { margin: 0; min-height: 100vh; display: flex; background: ${backgroundColor}; }
  div { flex: none; position: relative; overflow: hidden; margin: auto; padding: ${MARGIN_PIXELS}px; width: ${boxWidth}; height: ${boxHeight}; }
  img {
    position: absolute; top: 50%; left: 50%; width: ${isSideways ? boxHeight : boxWidth};
    transform: translate(-50%, -50%) rotate(${rotation}deg); box-shadow: 0 0 6px rgba(0, 0, 0, 0.2);
  }
</style>
<div><img alt="" src="${url}"></div>`;
}
