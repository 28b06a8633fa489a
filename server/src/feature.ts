import type { FastifyInstance } from 'fastify';
import type { Dependencies } from './dependencies';
import type { RunnableJob } from './jobs/job';

export interface Feature {
  routes?: ((app: FastifyInstance, dependencies: Dependencies) => void)[];
  jobs?: RunnableJob[];
  /** Timed work, by name. Each runs once a minute over the rows that are due by the clock. */
  sweeps?: Record<string, (dependencies: Dependencies) => Promise<void>>;
}
