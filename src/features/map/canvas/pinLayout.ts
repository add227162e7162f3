export interface ScreenBox {
  x: number;
  y: number;
  width: number;
  height: number;
}

function hasOverlap(a: ScreenBox, b: ScreenBox): boolean {
  return (
    Math.abs(a.x - b.x) < (a.width + b.width) / 2 && Math.abs(a.y - b.y) < (a.height + b.height) / 2
  );
}

/** Returns the items that have room for a label. Boxes are centered; earlier items win. */
export function selectLabeledItems<Item extends ScreenBox>(
  items: Item[],
  obstacles: ScreenBox[],
): Set<Item> {
  const occupiedBoxes = [...obstacles];
  const labeledItems = new Set<Item>();
  for (const item of items) {
    if (occupiedBoxes.some((box) => hasOverlap(box, item))) continue;
    occupiedBoxes.push(item);
    labeledItems.add(item);
  }
  return labeledItems;
}
