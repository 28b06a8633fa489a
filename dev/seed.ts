import { readdir } from 'node:fs/promises';
import { Decimal } from '@rumbu/contract';
import { subDays } from 'date-fns';
import { runOnce } from 'graphile-worker';
import { getToday } from '../server/src/clock';
import { createRunnerOptions } from '../server/src/jobs/worker';
import { queueNotificationEmails } from '../server/src/notifications/notify';
import { createPfa, publishTodaysPrice } from './factories/pfas';
import { SAMPLE_BANK, SAMPLE_PASSWORD, SAMPLE_PIN } from './factories/users';
import type { Stack } from './stack';

/** The comment on a seeded database's schema. `npm run dev:reset` erases no other database. */
export const SAMPLE_DATA_MARKER = 'Rumbu sample data';
const SAMPLES_DIRECTORY = new URL('samples/', import.meta.url);
const HISTORY_DAYS = 770;
const BANKS = [
  SAMPLE_BANK,
  { code: '902', name: 'Confluence Bank' },
  { code: '903', name: 'Eko Merchant Bank' },
  { code: '90404', name: 'Kasuwa Microfinance Bank' },
];

export interface SeedContext {
  stack: Stack;
  pfaIds: [string, string, string];
  /** Runs `step` with the clock set back, at most 760 days. Steps of all samples run oldest first. */
  addStep(daysAgo: number, step: () => Promise<unknown>): void;
}

/** What each file in samples/ exports as `sample`. */
export interface Sample {
  logins: { email: string; description: string }[];
  addSteps(context: SeedContext): void;
}

async function loadSamples(): Promise<Sample[]> {
  const fileNames = await readdir(SAMPLES_DIRECTORY);
  const modules: { sample: Sample }[] = await Promise.all(
    fileNames.map((fileName) => import(new URL(fileName, SAMPLES_DIRECTORY).href)),
  );
  return modules.map(({ sample }) => sample);
}

export async function printSampleLogins(): Promise<void> {
  console.log(`Sample logins (password ${SAMPLE_PASSWORD}, PIN ${SAMPLE_PIN}):\n`);
  for (const { email, description } of (await loadSamples()).flatMap(({ logins }) => logins)) {
    console.log(`  ${email.padEnd(26)} ${description}`);
  }
}

/** Grows about 12% a year, with a small oscillation. */
function calculateSamplePrice(pfaIndex: number, elapsedDays: number): string {
  const trend = (1.115 + pfaIndex * 0.008) ** (elapsedDays / 365);
  const oscillation = 1 + 0.006 * Math.sin(elapsedDays / (23 + pfaIndex * 7));
  return new Decimal((1.8 + pfaIndex * 0.7) * trend * oscillation).toFixed(4);
}

/** Fills an empty database with invented banks and PFAs, weekly prices and every sample. */
export async function seedDatabase(stack: Stack): Promise<void> {
  const { dependencies, clock } = stack;
  const steps: { daysAgo: number; run: () => Promise<unknown> }[] = [];
  const addStep: SeedContext['addStep'] = (daysAgo, run) => steps.push({ daysAgo, run });

  async function addPfa(name: string, pfaIndex: number): Promise<string> {
    const price = calculateSamplePrice(pfaIndex, 0);
    const { id } = await createPfa(dependencies, {
      name,
      price,
      priceDate: getToday(dependencies),
    });
    for (let daysAgo = 1; daysAgo < HISTORY_DAYS; daysAgo += 7) {
      const weeklyPrice = calculateSamplePrice(pfaIndex, HISTORY_DAYS - daysAgo);
      addStep(daysAgo, () => publishTodaysPrice(dependencies, id, weeklyPrice));
    }
    return id;
  }

  await dependencies.pool.query(`comment on schema public is '${SAMPLE_DATA_MARKER}'`);
  clock.setTime(subDays(new Date(), HISTORY_DAYS));
  await dependencies.db.insertInto('banks').values(BANKS).execute();
  const pfaIds: SeedContext['pfaIds'] = [
    await addPfa('Baobab Pension Managers', 0),
    await addPfa('Harmattan Pensions', 1),
    await addPfa('Iroko Trust Pensions', 2),
  ];
  for (const sample of await loadSamples()) sample.addSteps({ stack, pfaIds, addStep });

  for (const { daysAgo, run } of steps.toSorted((a, b) => b.daysAgo - a.daysAgo)) {
    clock.setTime(subDays(new Date(), daysAgo));
    await run();
  }
  clock.setTime(new Date());
  await dependencies.db.updateTable('sessions').set({ endedAt: clock.now() }).execute();
  await queueNotificationEmails(dependencies);
  // The scanner refuses a fourth concurrent scan, which would leave that document pending.
  await runOnce({ ...createRunnerOptions(dependencies), concurrency: 3 });
  stack.mail.messages.length = 0;
}
