/** Every table's rows by table name, except the bundled ZIP codes. */
export function dumpTables({ connection }) {
  const tableNames = connection
    .prepare("SELECT name FROM sqlite_schema WHERE type = 'table' AND name != 'zip_codes'")
    .pluck()
    .all();
  return Object.fromEntries(
    tableNames.map((name) => [name, connection.prepare(`SELECT * FROM "${name}"`).all()]),
  );
}
