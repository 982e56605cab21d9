import multipart from '@fastify/multipart';
import { imageParams } from '../../protocol/requestSchemas.js';
import { audit } from '../audit.js';
import { notFound, Refusal } from '../http/errors.js';
import { needs } from '../http/gate.js';
import { addImage } from '../images/addImage.js';
import { readImageUpload, UPLOAD_LIMITS } from '../images/readUpload.js';

const findImage = (tx, siteId, id) =>
  tx
    .selectFrom('records')
    .select('data')
    .where(row => row.and({ siteId, id, entityType: 'image' }))
    .executeTakeFirst();

export default async function imageRoutes(app) {
  const { database, files } = app;
  await app.register(multipart, { limits: UPLOAD_LIMITS });

  app.post('/images', needs('useRecords'), async request => {
    const { user } = request;
    const upload = await readImageUpload(request);
    const answer = await database.asSite(user.siteId, tx =>
      addImage(tx, user, upload, { files, now: app.now() }),
    );
    if (answer instanceof Refusal) throw answer;
    return answer;
  });

  app.get(
    '/images/:id',
    { ...needs('useRecords'), schema: { params: imageParams } },
    async ({ user, params }, reply) => {
      const { siteId } = user;
      const image = await database.asSite(siteId, async tx => {
        const { data } = (await findImage(tx, siteId, params.id)) ?? {};
        if (!data || data.deletedAt) throw notFound();
        await audit(tx, {
          action: 'image_opened',
          actorId: user.id,
          siteId,
          recordId: data.id,
        });
        return data;
      });
      const file = await files.read(image.remoteKey);
      return reply
        .type('image/jpeg')
        .header('content-length', image.sizeBytes)
        .send(file);
    },
  );
}
