import type { ScanPage } from '../../repositories/ScanRepository';
import type { Rotation } from '../../services/ImageResizer';

type Pages = readonly ScanPage[];

const NEXT_ROTATION: Record<Rotation, Rotation> = {
  0: 90,
  90: 180,
  180: 270,
  270: 0,
};

/** Replaces the page at `index`, or appends `page` if `index` is past the end. */
export function putPage(pages: Pages, index: number, page: ScanPage): Pages {
  return [...pages.slice(0, index), page, ...pages.slice(index + 1)];
}

export function removePage(pages: Pages, index: number): Pages {
  return pages.filter((_page, pageIndex) => pageIndex !== index);
}

export function movePage(
  pages: Pages,
  fromIndex: number,
  toIndex: number,
): Pages {
  const reorderedPages = [...pages];
  const movedPages = reorderedPages.splice(fromIndex, 1);
  reorderedPages.splice(toIndex, 0, ...movedPages);
  return reorderedPages;
}

export function rotatePage(pages: Pages, index: number): Pages {
  return pages.map((page, pageIndex) =>
    pageIndex === index
      ? { ...page, rotation: NEXT_ROTATION[page.rotation] }
      : page,
  );
}
