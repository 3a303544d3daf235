import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import {
  advanceDeal,
  getConversation,
  listMessages,
  sendMessage,
  setUpFacilityThread,
} from '../support/conversations.js';
import {
  createFacility,
  createFlag,
  createModerator,
  createSavedSearch,
  createUser,
  createUserWithoutProfile,
  createWantedPost,
} from '../support/factories.js';
import { createClassified, listPhotoFiles, uploadPhoto } from '../support/market-factories.js';
import { createEnvironment, seedUser, startServerProcess } from '../support/server-process.js';
import { connectSocket } from '../support/socket-client.js';

const deleteAccount = (user) => user.delete('/profile').expect(204);

describe('account deletion', () => {
  it('leaves the name, company, email, phone and street nowhere in the database', async () => {
    const { server, owner, conversation } = await setUpFacilityThread();
    await createFacility(owner, { streetPrivate: '1234 Sample Ave' });
    await owner.post(`/conversations/${conversation.id}/identity`).expect(200);
    await server.post('/auth/codes', { email: owner.email }).expect(202);
    const values = [owner.realName, owner.company, owner.email, owner.phone, '1234 Sample Ave'];
    // The file's bytes include every table, index and free page.
    const listStoredValues = () =>
      values.filter((value) => server.context.database.connection.serialize().includes(value));
    expect(listStoredValues()).toEqual(values);

    await deleteAccount(owner);

    expect(listStoredValues()).toEqual([]);
  });

  it('leaves the name in no database file, the write-ahead log included', async () => {
    const environment = await createEnvironment();
    const account = seedUser(environment);
    const user = (await startServerProcess(environment)).connectUser(account);
    await user.patch('/profile', { realName: 'Marker Name' }).expect(200);

    await deleteAccount(user);

    const directory = environment.DATA_DIRECTORY;
    const fileNames = readdirSync(directory).filter((name) => name.includes('.sqlite'));
    const hasName = (name) => readFileSync(path.join(directory, name)).includes('Marker Name');
    expect(fileNames.filter(hasName)).toEqual([]);
  });

  it("deletes that member's photos from disk, and no others", async () => {
    const { server, owner, producer } = await setUpFacilityThread();
    await uploadPhoto(producer);
    const otherFiles = listPhotoFiles(server);
    await createClassified(owner, { photoUrls: [(await uploadPhoto(owner)).url] });

    await deleteAccount(owner);

    expect(listPhotoFiles(server)).toEqual(otherFiles);
  });

  it('deletes the listings', async () => {
    const { owner, producer } = await setUpFacilityThread();
    const wantedPost = await createWantedPost(producer);
    await createSavedSearch(producer);

    await deleteAccount(producer);

    expect((await owner.get(`/wanted-posts/${wantedPost.id}`)).status).toBe(404);
  });

  it('keeps the messages, from "Former member"', async () => {
    const { server, owner, producer, conversation } = await setUpFacilityThread();
    const message = await sendMessage(server, producer, conversation, 'Hello');

    await deleteAccount(producer);

    const expected = { ...message, senderPseudonym: 'Former member' };
    expect(await listMessages(owner, conversation)).toContainEqual(expected);
  });

  it('erases the identity card and makes the thread read-only', async () => {
    const { owner, producer, conversation } = await setUpFacilityThread();

    await deleteAccount(producer);

    expect(await getConversation(owner, conversation)).toMatchObject({
      otherIdentity: null,
      otherMember: { pseudonym: 'Former member', isDeleted: true },
      readOnlyReason: 'account_deleted',
    });
  });

  it("cancels a contract and releases the other side's facility", async () => {
    const { owner, producer, facility, conversation } = await setUpFacilityThread();
    await advanceDeal(owner, conversation, 'under_contract');

    await deleteAccount(producer);

    expect((await getConversation(owner, conversation)).dealStatus).toBe('cancelled');
    expect((await owner.read(`/facilities/${facility.id}`)).status).toBe('available');
  });

  it('erases the flags that the member filed', async () => {
    const { server, producer, facility } = await setUpFacilityThread();
    await createFlag(producer, 'facility', facility);

    await deleteAccount(producer);

    expect((await createModerator(server).read('/moderation/flags')).items).toEqual([]);
  });

  it('ends the sessions and their sockets', async () => {
    const { server, producer } = await setUpFacilityThread();
    const client = await connectSocket(server, producer);

    await deleteAccount(producer);

    expect(await client.disconnection).toBe('io server disconnect');
    const { refreshToken } = producer;
    expect((await server.post('/auth/sessions/refresh', { refreshToken })).status).toBe(401);
  });

  it('gives the same email a new, empty account', async () => {
    const { server, producer } = await setUpFacilityThread();
    await deleteAccount(producer);

    const newcomer = createUserWithoutProfile(server, producer.email);

    expect(newcomer.id).not.toBe(producer.id);
  });

  it('frees the pseudonym', async () => {
    const { server, producer } = await setUpFacilityThread();
    await deleteAccount(producer);

    const response = await createUser(server).patch('/profile', { pseudonym: producer.pseudonym });

    expect(response.status).toBe(200);
  });
});
