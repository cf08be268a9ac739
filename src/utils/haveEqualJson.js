export function haveEqualJson(first, second) {
  return JSON.stringify(first) === JSON.stringify(second);
}
