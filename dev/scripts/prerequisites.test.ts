import express from 'express';

import { checkEmulatorPrerequisites, checkPortsAreFree } from './prerequisites';
import { startHttpServer } from '../backend/httpServer';

afterEach(() => jest.restoreAllMocks());

test('a busy port is reported with its number and service', async () => {
  const server = await startHttpServer(express());
  const port = Number(new URL(server.origin).port);

  const result = checkPortsAreFree({ Metro: port }).finally(server.stop);

  await expect(result).rejects.toThrow(`Port ${port} (Metro) is in use.`);
});

test('a missing Firebase CLI is reported with the command that installs it', () => {
  jest.replaceProperty(process, 'env', { ...process.env, PATH: '' });

  expect(checkEmulatorPrerequisites).toThrow('npm install --global firebase-tools');
});
