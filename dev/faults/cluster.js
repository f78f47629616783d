import { queryDatabase } from '../testing/databases';
import { findFreePort, startServerProcess } from '../testing/servers';

const REPLICA_ENVIRONMENT = { TOKEN_LIFETIME: '4s' };
const POOL_SIZE = '8';

// Stalls every fourth insert of contacts. Without the tenant's clock, a later
// transaction would then commit first, and sync would skip the stalled one.
const STALL_TRANSACTIONS_SQL = `
  CREATE SEQUENCE insert_numbers;
  CREATE FUNCTION stall_transaction() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    IF nextval('insert_numbers') % 4 = 0 THEN
      PERFORM pg_sleep(0.7);
    END IF;
    RETURN NULL;
  END $$;
  CREATE TRIGGER stall_transaction AFTER INSERT ON contacts
    FOR EACH STATEMENT EXECUTE FUNCTION stall_transaction()`;

/**
 * Replaces the process of `server` with two replicas that issue short-lived
 * tokens. The first one listens on the server's address.
 */
export const startCluster = async server => {
  const databaseUrl = new URL(server.databaseUrl);
  databaseUrl.searchParams.set('pool_max_conns', POOL_SIZE);
  const addresses = [
    server.env.LISTEN_ADDRESS,
    `127.0.0.1:${await findFreePort()}`,
  ];
  const startReplica = address =>
    startServerProcess({
      ...server.env,
      ...REPLICA_ENVIRONMENT,
      DATABASE_URL: databaseUrl.href,
      LISTEN_ADDRESS: address,
    });

  await server.stopProcess();
  await queryDatabase(server.databaseUrl, STALL_TRANSACTIONS_SQL);
  const replicas = await Promise.all(addresses.map(startReplica));

  return {
    urls: replicas.map(replica => replica.url),

    killAndRestartReplica: async index => {
      await replicas[index].stop('SIGKILL');
      replicas[index] = await startReplica(addresses[index]);
    },

    cutDatabaseConnections: () =>
      queryDatabase(
        server.databaseUrl,
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND pid <> pg_backend_pid()
           AND backend_type = 'client backend'`,
      ),

    stop: () => Promise.all(replicas.map(replica => replica.stop())),
  };
};
