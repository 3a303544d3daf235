import { describe, expect, it } from 'vitest';
import { grantModerator } from '../../src/moderation/accounts.js';
import { buildProfileFields, createUserWithoutProfile } from '../support/factories.js';
import {
  createEnvironment,
  runScript,
  seedUser,
  startServerProcess,
} from '../support/server-process.js';
import { createTemporaryDirectory, startTestServer } from '../support/test-server.js';

const runCommand = (commandArguments, { DATA_DIRECTORY }) =>
  runScript('src/commands/grant-moderator.js', commandArguments, { DATA_DIRECTORY });

describe('grant-moderator', () => {
  it('makes a pending account a verified moderator while the server runs', async () => {
    const environment = await createEnvironment();
    const server = await startServerProcess(environment);
    const user = server.connectUser(seedUser(environment, { verification: 'pending' }));
    await user.get('/moderation/users').expect(403);

    const { exitCode } = await runCommand([user.email.toUpperCase()], environment);

    expect(exitCode).toBe(0);
    expect((await user.get('/moderation/users')).status).toBe(200);
  });

  it('keeps an account verified that completes onboarding afterwards', async () => {
    const server = await startTestServer();
    const user = createUserWithoutProfile(server);
    grantModerator(server.context.database, user.email);

    const { body } = await user.post('/profile', buildProfileFields());

    expect(body).toMatchObject({ verification: 'verified', isModerator: true });
  });

  it.each([
    [['unknown@example.com'], 'No account has the email unknown@example.com'],
    [[], 'Usage: npm run grant-moderator -- EMAIL'],
  ])('fails for the arguments %j', async (commandArguments, expectedOutput) => {
    const result = await runCommand(commandArguments, await createEnvironment());

    expect(result).toEqual({ exitCode: 1, output: expect.stringContaining(expectedOutput) });
  });

  it('fails for a directory without a database', async () => {
    const environment = { DATA_DIRECTORY: createTemporaryDirectory() };

    const result = await runCommand(['grower@example.com'], environment);

    expect(result).toEqual({ exitCode: 1, output: expect.stringContaining('holds no database') });
  });
});
