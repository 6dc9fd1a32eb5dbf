/**
 * A log's usual value: the middle one of the numbers above 0, since other logs write 0 for "not entered".
 * @param {number[]} numbers
 */
export function usualOf(numbers) {
  const sorted = Float64Array.from(numbers.filter((number) => number > 0 && number < Infinity)).sort();
  return sorted.length === 0 ? null : sorted[sorted.length >> 1];
}
