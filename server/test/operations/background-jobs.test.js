import { describe, expect, it, vi } from 'vitest';
import { startBackgroundJobs } from '../../src/background-jobs.js';
import { createModerator, createUser } from '../support/factories.js';
import { startTestServer } from '../support/test-server.js';

const WAIT_OPTIONS = { timeout: 30_000 };

describe('background jobs', () => {
  it('delivers queued mail after a run in which the database refused writes', async () => {
    const server = await startTestServer();
    const { context, mailbox, logLines } = server;
    const applicant = createUser(server, { verification: 'pending' });
    const path = `/moderation/users/${applicant.id}/verification`;
    context.database.connection.pragma('query_only = ON');
    context.shutdownHooks.push(startBackgroundJobs(context));
    await vi.waitUntil(() => logLines.join().includes('Background job failed'), WAIT_OPTIONS);
    context.database.connection.pragma('query_only = OFF');

    await createModerator(server).put(path, { verification: 'verified' }).expect(200);

    await vi.waitFor(() => expect(mailbox.listMail(applicant.email)).toHaveLength(1), WAIT_OPTIONS);
  });
});
