import { LIMITS } from '../../protocol/limits.js';
import {
  downloadQuery,
  lostCommitsRequest,
  uploadRequest,
} from '../../protocol/requestSchemas.js';
import { needs } from '../http/gate.js';
import { downloadPage } from '../sync/download.js';
import { lastCommit, lostCommits } from '../sync/history.js';
import { uploadChanges } from '../sync/upload.js';

const { config } = needs('useRecords');
const decompress = { requestEncodings: ['gzip', 'identity'] };

export default async function syncRoutes(app) {
  const { asSite } = app.database;

  app.get(
    '/sync/download',
    { config, schema: { querystring: downloadQuery } },
    async ({ user, query }, reply) => {
      const page = await asSite(user.siteId, tx =>
        downloadPage(tx, user, query),
      );
      return reply.type('application/json').send(page);
    },
  );

  app.post(
    '/sync/upload',
    {
      config,
      decompress,
      schema: { body: uploadRequest },
      bodyLimit: LIMITS.uploadBytes,
    },
    ({ user, body }) =>
      asSite(user.siteId, tx => uploadChanges(tx, user, body, app.now())),
  );

  app.post(
    '/sync/lost',
    { config, decompress, schema: { body: lostCommitsRequest } },
    ({ user, body }) =>
      asSite(user.siteId, async tx => ({
        siteId: user.siteId,
        head: (await lastCommit(tx, user.siteId)).name,
        lost: await lostCommits(tx, user.siteId, body.commits),
      })),
  );
}
