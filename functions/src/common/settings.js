/** Returns the named settings and secrets by name. Throws an error that names each missing one. */
export function readSettings(names, environment = process.env) {
  const missingNames = names.filter((name) => !environment[name]);
  if (missingNames.length > 0) throw new Error(`Missing settings: ${missingNames.join(', ')}`);
  return Object.fromEntries(names.map((name) => [name, environment[name]]));
}
