/** Returns every row of every table as JSON text, by table name. */
export async function dumpTables(database) {
  const { rows: tables } = await database.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY tablename",
  );
  const dump = {};
  for (const { tablename } of tables) {
    const { rows } = await database.query(`SELECT * FROM ${tablename} ORDER BY ${tablename}`);
    dump[tablename] = JSON.stringify(rows);
  }
  return dump;
}

export async function listTablesContaining(database, text) {
  const dump = await dumpTables(database);
  return Object.keys(dump).filter((tableName) => dump[tableName].includes(text));
}
