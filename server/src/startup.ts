import { systemClock } from './clock';
import { migrateDatabase } from './database/migrate';
import { createDependencies, type Dependencies } from './dependencies';
import { createBufferedDestination, createLogger } from './logger';
import { readSettings, SettingsError, type Settings } from './settings';

function readSettingsOrExit(): Settings {
  try {
    return readSettings(process.env);
  } catch (error) {
    if (!(error instanceof SettingsError)) throw error;
    console.error(`Rumbu cannot start. Correct these settings:\n${error.message}`);
    process.exit(1);
  }
}

/** Reads the settings, connects and migrates. Shared by the server and its commands. */
export async function initializeProcess(): Promise<Dependencies> {
  const settings = readSettingsOrExit();
  const logger = createLogger(settings.LOG_LEVEL, createBufferedDestination());
  const dependencies = createDependencies(settings, systemClock, logger);
  await migrateDatabase(dependencies.pool, dependencies.logger);
  return dependencies;
}
