export function computeSum(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns null for an empty array. */
export function computeMean(values) {
  return values.length === 0 ? null : computeSum(values) / values.length;
}

/** Returns null for an empty array. */
export function computeMedian(values) {
  if (values.length === 0) {
    return null;
  }
  const sortedValues = [...values].sort((first, second) => first - second);
  const middleIndex = (sortedValues.length - 1) / 2;
  return (sortedValues[Math.floor(middleIndex)] + sortedValues[Math.ceil(middleIndex)]) / 2;
}

/** Returns a Map from each value of the property to the items that have it, in input order. */
export function groupByProperty(items, propertyName) {
  const groups = new Map();
  for (const item of items) {
    const group = groups.get(item[propertyName]);
    if (group) {
      group.push(item);
    } else {
      groups.set(item[propertyName], [item]);
    }
  }
  return groups;
}
