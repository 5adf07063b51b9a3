/** Turns a table of looks into the `[{value, label, icon, tone}]` that pickers and chips take. */
export const optionsOf = (looks, values = Object.keys(looks)) =>
  values.map((value) => ({ value, ...looks[value] }));
