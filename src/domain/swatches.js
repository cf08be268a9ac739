/** The values that `Priority.colour` stores, in the order that the picker shows them. */
export const SWATCHES = {
  red: '#DC3545',
  orange: '#DD5A0B',
  amber: '#B57708',
  lime: '#5A8F0C',
  green: '#0B9560',
  teal: '#0C8F94',
  sky: '#0787C9',
  blue: '#2563EB',
  violet: '#8250F0',
  magenta: '#B92FCC',
  pink: '#E0347F',
  slate: '#64748B',
};

export function findSwatchName(colour) {
  return Object.keys(SWATCHES).find((name) => SWATCHES[name] === colour);
}
