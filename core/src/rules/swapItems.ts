/** Returns a copy of `items` in which `first` and `second` have exchanged indexes. */
export function swapItems<Item>(items: Item[], first: Item, second: Item): Item[] {
  const swappedItems = [...items];
  swappedItems[items.indexOf(first)] = second;
  swappedItems[items.indexOf(second)] = first;
  return swappedItems;
}
