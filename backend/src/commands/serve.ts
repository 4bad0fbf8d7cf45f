import { OperatorError } from '../core/operator-error';
import { readSettings } from '../core/settings';
import { connect } from '../database/connect';
import { createServer } from '../http/create-server';
import { loadSamples } from '../providers/samples/load-samples';

export async function serve({ dev = false }: { dev?: boolean }): Promise<void> {
  const settings = readSettings(process.env, dev);
  const { database, close, isNew } = await connect(settings);
  if (isNew && !settings.DATABASE_URL) await loadSamples(database, Date.now());
  const server = await createServer({ database, settings, now: Date.now });
  const stop = async (): Promise<void> => {
    await server.close();
    await close();
  };
  try {
    await server.listen({
      host: settings.HOST,
      port: settings.PORT,
      listenTextResolver: (address) => `Pet Care is at ${address}`,
    });
  } catch (error) {
    await stop();
    throw new OperatorError(`Cannot listen on HOST and PORT: ${(error as Error).message}`);
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, stop);
}
