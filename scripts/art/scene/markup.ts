export function repeatMarkup(
  count: number,
  drawItem: (index: number) => string,
): string {
  return Array.from({length: count}, (_, index) => drawItem(index)).join('');
}
