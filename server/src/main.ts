import { buildServer } from './buildServer';
import { readConfig } from './config';
import { migrate } from './db/migrations';
import { openDatabase } from './db/openDatabase';

async function main(): Promise<void> {
  const config = readConfig(process.env);
  const db = await openDatabase(config);
  await migrate(db);
  const app = await buildServer(db, config);
  app.addHook('onClose', () => db.destroy());
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void app.close());

  if (config.GOOGLE_CLIENT_IDS.length === 0) {
    app.log.warn('Nobody can sign in until GOOGLE_CLIENT_IDS is set');
  }
  await app.listen({ host: config.HOST, port: config.PORT });
}

main().catch((error: NodeJS.ErrnoException) => {
  console.error(`The server could not start: ${error.message || error.code}`);
  process.exit(1);
});
