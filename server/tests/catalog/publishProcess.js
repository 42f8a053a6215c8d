// The child process that sync.test.js kills in the middle of its transaction.
import { publishCatalog } from '../../src/catalog/publishCatalog.js';
import { createDatabase } from '../../src/database/createDatabase.js';

const database = createDatabase(process.env.DATABASE_URL);
await publishCatalog(database, JSON.parse(process.env.CATALOG_JSON));
await database.end();
