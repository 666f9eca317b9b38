import { EventEmitter } from 'node:events';
import type { Instant } from '@compliance/domain/time/dates';
import { buildServer, type ServerOptions } from '../../server/src/server';
import { scheduleAudit } from './audit';
import { scheduleComplaints } from './complaints';
import { scheduleIncidents } from './incidents';
import { scheduleObligations } from './obligations';
import { setUpOrganisation } from './organisation';
import { scheduleConflicts, scheduleImprovements } from './oversight';
import { schedulePolicies } from './policies';
import { scheduleRisks } from './risks';
import { scheduleSpecialCases } from './special-cases';
import { scheduleTasks } from './tasks';
import { createTimeline } from './timeline';
import { scheduleWorkforce } from './workforce';

/** Creates the invented provider, and replays the year before `endsAt` through the API. */
export async function seedDemo(storage: Pick<ServerOptions, 'store' | 'files' | 'secretKey'>, endsAt: Instant) {
  const timeline = createTimeline(endsAt);
  const inbox = new EventEmitter();
  const server = await buildServer({
    ...storage,
    publicUrl: 'http://localhost',
    clock: timeline.clock,
    mailer: {
      async send({ to, text }) {
        inbox.emit(to, text);
      },
    },
    logTo: process.stderr,
  });

  timeline.scheduleOnDay(-365, '09:00', async () => {
    const context = await setUpOrganisation(server, timeline, inbox);
    scheduleObligations(context);
    schedulePolicies(context);
    scheduleRisks(context);
    scheduleWorkforce(context);
    scheduleIncidents(context);
    scheduleComplaints(context);
    scheduleTasks(context);
    scheduleImprovements(context);
    scheduleConflicts(context);
    scheduleSpecialCases(context);
    scheduleAudit(context);
  });

  const jobs = await server.startJobs();
  try {
    await timeline.runActions();
  } finally {
    await jobs.stop();
    await server.http.close();
  }
}
