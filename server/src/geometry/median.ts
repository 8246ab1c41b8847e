function getValue(values: number[], index: number): number {
  return values[index] ?? NaN;
}

/** Hoare's quickselect: returns the value that sorting would put at `rank`, in linear time. */
function selectByRank(values: number[], rank: number): number {
  let startIndex = 0;
  let endIndex = values.length - 1;
  while (startIndex < endIndex) {
    const pivot = getValue(values, rank);
    let leftIndex = startIndex;
    let rightIndex = endIndex;
    while (leftIndex <= rightIndex) {
      const leftValue = getValue(values, leftIndex);
      const rightValue = getValue(values, rightIndex);
      if (leftValue < pivot) {
        leftIndex += 1;
      } else if (rightValue > pivot) {
        rightIndex -= 1;
      } else {
        values[leftIndex++] = rightValue;
        values[rightIndex--] = leftValue;
      }
    }
    if (rightIndex < rank) {
      startIndex = leftIndex;
    }
    if (rank < leftIndex) {
      endIndex = rightIndex;
    }
  }
  return getValue(values, rank);
}

/** Reorders `values`. It does not sort them, which would stall the event loop for a month-long stop. */
export function getMedian(values: number[]): number {
  const middleRank = (values.length - 1) / 2;
  const lowerValue = selectByRank(values, Math.floor(middleRank));
  const upperValue = selectByRank(values, Math.ceil(middleRank));
  return (lowerValue + upperValue) / 2;
}
