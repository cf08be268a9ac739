import { formatRemaining } from '../../../src/i18n/formatDuration';
import vectors from '../../vectors/remainingText.json';

test.each(vectors)('$remainingMin reads "$expected", as in Swift', ({ remainingMin, expected }) => {
  expect(formatRemaining(remainingMin)).toBe(expected);
});
