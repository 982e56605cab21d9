import { needs } from '../http/gate.js';
import { describeApi } from '../openapi/document.js';

export default async function openapiRoutes(app) {
  let document;
  app.get(
    '/openapi.json',
    needs('visit'),
    async () => (document ??= describeApi(app.routeTable, app.publicUrl)),
  );
}
