import { describeApi } from '../openapi/document.js';

export default async function openapiRoutes(app) {
  let document;
  app.get(
    '/openapi.json',
    { config: { access: 'visit' } },
    async () => (document ??= describeApi(app.routeTable, app.publicUrl)),
  );
}
