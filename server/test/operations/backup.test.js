import { existsSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { updateClassified } from '../../src/classifieds/service.js';
import { getDatabasePath, getPhotoDirectory } from '../../src/data-directory.js';
import { createBackup } from '../../src/database/backup.js';
import { deleteUnreferencedPhotos } from '../../src/photos/service.js';
import { createUser } from '../support/factories.js';
import {
  createClassified,
  downloadPhoto,
  listPhotoFiles,
  uploadPhoto,
} from '../support/market-factories.js';
import {
  createEnvironment,
  runScript,
  seedUser,
  startServerProcess,
  withFileContext,
} from '../support/server-process.js';
import { createTemporaryDirectory, startTestServer } from '../support/test-server.js';

async function createClassifiedWithPhoto(seller) {
  return createClassified(seller, { photoUrls: [(await uploadPhoto(seller)).url] });
}

describe('npm run backup', () => {
  it('makes a copy during writes that a new server can serve whole', async () => {
    const environment = await createEnvironment({ RATE_LIMIT_MULTIPLIER: '100' });
    const server = await startServerProcess(environment);
    const seller = server.connectUser(seedUser(environment));
    const earlier = await createClassifiedWithPhoto(seller);
    const backupDirectory = path.join(createTemporaryDirectory(), 'backup');

    let result;
    runScript('src/commands/backup.js', [backupDirectory], environment).then((exit) => {
      result = exit;
    });
    while (!result) await createClassifiedWithPhoto(seller);
    await server.signal('SIGKILL');
    rmSync(environment.DATA_DIRECTORY, { recursive: true });

    const restored = await startServerProcess({ ...environment, DATA_DIRECTORY: backupDirectory });
    const classifieds = (await restored.connectUser(seller).readPages('/classifieds')).flat();
    expect(result.exitCode).toBe(0);
    expect(classifieds.at(-1)).toMatchObject(earlier);
    for (const url of classifieds.flatMap((item) => [...item.photoUrls, ...item.thumbnailUrls])) {
      await downloadPhoto(restored, seller, url).expect(200);
    }
  });
});

describe('createBackup', () => {
  async function setUpSource() {
    const server = await startTestServer();
    const seller = createUser(server);
    const classified = await createClassifiedWithPhoto(seller);
    const { database, settings } = server.context;
    const source = { database, dataDirectory: settings.dataDirectory };
    return { server, seller, classified, source, outputDirectory: createTemporaryDirectory() };
  }

  const listPhotoRows = (outputDirectory) =>
    withFileContext({ DATA_DIRECTORY: outputDirectory }, ({ database }) =>
      database.all('SELECT * FROM photos'),
    );

  it('starts over when a photo is deleted after the snapshot', async () => {
    const { server, seller, classified, source, outputDirectory } = await setUpSource();
    function runThenDeletePhoto(sql, parameters) {
      source.database.run(sql, parameters);
      updateClassified(server.context, seller, classified.id, { photoUrls: [] });
      deleteUnreferencedPhotos(server.context);
    }
    const database = { ...source.database, run: runThenDeletePhoto };

    const result = createBackup({ ...source, database }, outputDirectory);

    expect(result).toEqual({ photoCount: 0, missingPhotoIds: [] });
    expect(listPhotoRows(outputDirectory)).toEqual([]);
  });

  it('leaves out an upload that no classified references', async () => {
    const { server, seller, source, outputDirectory } = await setUpSource();
    const referencedFiles = listPhotoFiles(server);
    await uploadPhoto(seller);

    createBackup(source, outputDirectory);

    expect(readdirSync(getPhotoDirectory(outputDirectory))).toEqual(referencedFiles);
    expect(listPhotoRows(outputDirectory)).toHaveLength(1);
  });

  it('reports a photo whose file is lost, and still copies the database', async () => {
    const { source, outputDirectory } = await setUpSource();
    rmSync(getPhotoDirectory(source.dataDirectory), { recursive: true });

    const { missingPhotoIds } = createBackup(source, outputDirectory);

    expect(missingPhotoIds).toHaveLength(1);
    expect(existsSync(getDatabasePath(outputDirectory))).toBe(true);
  });

  it('refuses a directory that is not empty', async () => {
    const { source, outputDirectory } = await setUpSource();
    writeFileSync(getDatabasePath(outputDirectory), 'An earlier backup');

    expect(() => createBackup(source, outputDirectory)).toThrow('is not empty');
  });
});
