import { failWith } from './testPhone.js';

/** Stands in for media storage on a test phone's line: files in memory, failing when told to. */
export function mediaStandIn() {
  const media = {
    files: new Map(),
    attempts: [],
    /** Given an image's ID, answers the HTTP status to fail with, if any. */
    failure: () => null,
    async fault(config, send) {
      if (config.url !== '/images') {
        return send();
      }
      const { file, seen, ...fields } = Object.fromEntries(config.data);
      media.attempts.push(fields.id);
      const status = media.failure(fields.id);
      if (status) {
        return failWith(status)(config);
      }
      media.files.set(fields.id, file);
      const image = {
        ...fields,
        remoteKey: fields.id,
        version: 1,
        commit: seen,
      };
      return {
        status: 200,
        data: { remoteKey: image.remoteKey, version: 1, image, head: seen },
        headers: {},
        config,
      };
    },
  };
  return media;
}
