import { randomUUID } from 'node:crypto';
import {
  idParamsSchema,
  type Recording,
  recordingSchema,
} from '@curbnote/common';
import multipart from '@fastify/multipart';
import { createNotFoundError } from '../http/ApiError';
import type { RoutePlugin } from '../http/types';
import { createRecording } from './createRecording';
import { inspectAudio } from './inspectAudio';
import { receiveUpload } from './receiveUpload';
import { getRecording } from './recordingQueries';
import { sendAudio } from './sendAudio';
import { createSingleFlight } from './singleFlight';

export const recordingRoutes: RoutePlugin = async (server, dependencies) => {
  const { database, recordingStore } = dependencies;
  const runSingleFlight = createSingleFlight<Recording>();
  await server.register(multipart);

  server.post(
    '/recordings',
    {
      onRequest: server.requireProviderAccess,
      schema: {
        summary: 'Store and transcribe a recording',
        description:
          'A multipart/form-data body with the parts `id` and `file`, in either order.',
        response: { 200: recordingSchema },
      },
    },
    async request => {
      const userId = request.user.id;
      const uploadId = randomUUID();
      try {
        const { id, audio } = await receiveUpload(request, content =>
          recordingStore.stageUpload(uploadId, content),
        );
        const staged = { userId, id, uploadId, ...(await inspectAudio(audio)) };
        return await runSingleFlight(`${userId}/${id}`, () =>
          createRecording(dependencies, staged, request.log),
        );
      } finally {
        await recordingStore.discardUpload(uploadId);
      }
    },
  );

  server.get(
    '/recordings/:id/audio',
    {
      schema: {
        summary: "Get a recording's audio, or one byte range of it",
        params: idParamsSchema,
      },
    },
    async (request, reply) => {
      const { storagePath, mediaType, transcript } = await getRecording(
        database,
        request.user.id,
        request.params.id,
      );
      // An interrupted upload has a row, and no file until it is retried.
      if (transcript === null && !(await recordingStore.hasFile(storagePath))) {
        throw createNotFoundError('recording');
      }
      const audio = await recordingStore.openFile(storagePath);
      return sendAudio(reply, audio, mediaType);
    },
  );
};
