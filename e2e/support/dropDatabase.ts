// Runs before the dev server, which creates the database again.
import {Client} from 'pg';

import {databaseName, getDatabaseUrl} from './settings';

async function dropDatabase(): Promise<void> {
  const client = new Client(getDatabaseUrl('postgres'));
  await client.connect();
  await client.query(`DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`);
  await client.end();
}

dropDatabase();
