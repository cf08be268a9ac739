const TEST_DATE = '2027-01-08';

/** Converts "2027-01-08T09:00", or "09:00" on TEST_DATE, to epoch ms. Numbers and null pass through. */
export function parseLocalTime(value) {
  if (typeof value !== 'string') return value;
  return new Date(value.includes('T') ? value : `${TEST_DATE}T${value}`).getTime();
}
