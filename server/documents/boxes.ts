import type { Box } from '../model/document';

export function getWidth(box: Box): number {
  return box.right - box.left;
}

export function getHeight(box: Box): number {
  return box.bottom - box.top;
}

export function uniteBoxes(boxes: readonly Box[]): Box {
  return boxes.reduce((union, box) => ({
    left: Math.min(union.left, box.left),
    top: Math.min(union.top, box.top),
    right: Math.max(union.right, box.right),
    bottom: Math.max(union.bottom, box.bottom),
  }));
}

export function scaleBox({ left, top, right, bottom }: Box, factor: number): Box {
  return { left: left * factor, top: top * factor, right: right * factor, bottom: bottom * factor };
}

/** Negative when there is a gap between the boxes. */
export function getHorizontalOverlap(first: Box, second: Box): number {
  return Math.min(first.right, second.right) - Math.max(first.left, second.left);
}

export function isSameRow(first: Box, second: Box): boolean {
  const overlap = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
  return overlap > Math.min(getHeight(first), getHeight(second)) / 2;
}
