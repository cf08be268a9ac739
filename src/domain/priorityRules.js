import { countGraphemes } from 'unicode-segmenter/grapheme';
import { findSwatchName, SWATCHES } from './swatches';
import { getNameKey, normalizeName } from './text';

export const MAX_ACTIVE_PRIORITY_COUNT = 12;
export const MAX_NAME_LENGTH = 30;
export const BUDGET_LIMITS_MIN = { min: 5, max: 960, step: 5 };
export const ALARM_LEADS_MIN = [0, 5, 10, 15, 30];
const DEFAULT_BUDGET_MIN = 30;

export function isActivePriority(priority) {
  return !priority.archived && !priority.deleted;
}

export function getNameLength(name) {
  return countGraphemes(normalizeName(name));
}

export function getDefaultPriorityFields(priorities) {
  const usedColours = priorities.filter(isActivePriority).map((priority) => priority.colour);
  const unusedColour = Object.values(SWATCHES).find((colour) => !usedColours.includes(colour));
  return {
    name: '',
    dailyBudgetMin: DEFAULT_BUDGET_MIN,
    colour: unusedColour ?? SWATCHES.red,
    alarmLeadMin: 0,
  };
}

export function getNextSortOrder(priorities) {
  return Math.max(-1, ...priorities.map((priority) => priority.sortOrder)) + 1;
}

function isValidBudget(dailyBudgetMin) {
  const { min, max, step } = BUDGET_LIMITS_MIN;
  return dailyBudgetMin >= min && dailyBudgetMin <= max && dailyBudgetMin % step === 0;
}

/** Returns the first error in the fields of one priority, or null. */
export function validatePriorityFields({ name, dailyBudgetMin, colour, alarmLeadMin }) {
  const nameLength = getNameLength(name);
  if (nameLength === 0) return { code: 'nameEmpty' };
  if (nameLength > MAX_NAME_LENGTH) return { code: 'nameTooLong', maxLength: MAX_NAME_LENGTH };
  if (!isValidBudget(dailyBudgetMin)) return { code: 'budgetInvalid' };
  if (!findSwatchName(colour)) return { code: 'colourInvalid' };
  if (!ALARM_LEADS_MIN.includes(alarmLeadMin)) return { code: 'alarmLeadInvalid' };
  return null;
}

/** Returns the first error that prevents storing `priority` beside `priorities`, or null. */
export function validatePriority(priority, priorities) {
  if (!isActivePriority(priority)) return validatePriorityFields(priority);

  const others = priorities.filter((other) => isActivePriority(other) && other.id !== priority.id);
  if (others.length >= MAX_ACTIVE_PRIORITY_COUNT) return { code: 'priorityLimit' };

  const nameKey = getNameKey(priority.name);
  const duplicate = others.find((other) => getNameKey(other.name) === nameKey);
  if (duplicate) return { code: 'nameDuplicate', name: duplicate.name };
  return validatePriorityFields(priority);
}
