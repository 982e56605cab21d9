import { documentKey } from '../../accounts/applications.js';
import { audit } from '../../audit.js';
import { notFound } from '../../http/errors.js';
import { needs } from '../../http/gate.js';
import { uuidIn } from '../forms.js';

// The name is ours, so the applicant cannot choose the ending. A PDF can hold script,
// so it is saved instead of shown.
const DISPOSITIONS = {
  'application/pdf': 'attachment; filename="document.pdf"',
  'image/jpeg': 'inline; filename="document.jpg"',
  'image/png': 'inline; filename="document.png"',
};
const NEVER_A_PAGE =
  "sandbox; default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'";

export default async function documentRoutes(app) {
  app.get(
    '/documents/:id',
    needs('administer'),
    async ({ params, user }, reply) => {
      const id = uuidIn(params.id);
      const { mediaType } = await app.database.asAccounts(async tx => {
        const document = await tx
          .selectFrom('documents')
          .innerJoin(
            'applications',
            'applications.id',
            'documents.applicationId',
          )
          .select(['name', 'mediaType', 'userId'])
          .where('documents.id', '=', id)
          .executeTakeFirst();
        if (!document) throw notFound();
        await audit(tx, {
          action: 'document_opened',
          actorId: user.id,
          subjectId: document.userId,
          details: { name: document.name },
        });
        return document;
      });
      const file = await app.files.read(documentKey(id));
      return reply
        .type(mediaType)
        .header('content-disposition', DISPOSITIONS[mediaType])
        .header('content-security-policy', NEVER_A_PAGE)
        .send(file);
    },
  );
}
