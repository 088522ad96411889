// A child process for tests: imports the zip on standard input, and stalls after its first chunk.
import { buffer } from 'node:stream/consumers';

import { DocumentReference } from 'firebase-admin/firestore';

import { startDirectBackend } from '@/dev/backend/directBackend';

import { postFeed } from './buildFeed';

const [firestoreProjectId, time] = process.argv.slice(2);

const { create } = DocumentReference.prototype;
DocumentReference.prototype.create = async function (data) {
  await create.call(this, data);
  process.stdout.write('stalled');
  return new Promise(() => {});
};

void Promise.all([startDirectBackend({ firestoreProjectId, time }), buffer(process.stdin)])
  .then(([server, zip]) => postFeed(server, zip))
  .finally(() => process.exit(1));
