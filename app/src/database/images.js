import { isSubmitted } from '../../../protocol/formStatus.js';
import { LIMITS } from '../../../protocol/limits.js';
import { readWith } from '../../../protocol/problems.js';
import { RECORD_SCHEMAS } from '../../../protocol/recordSchemas.js';
import { awaitsAnswer, createdNow, differs, editedNow } from './edits.js';
import { entriesUnder, findEntry, syncStateOf } from './entries.js';
import { RecordError, requireValid } from './RecordError.js';

const checked = image => requireValid(readWith(RECORD_SCHEMAS.image, image));

// An image that is not on the server yet is still the officer's to change.
const canChange = (image, visit) =>
  image.data.version === 0 || !(isSubmitted(visit.data) || awaitsAnswer(visit));

/** A visit's images. The file is stored before its record, so no record lacks its file. */
export function imageRecords(store, { files, api, sendingImageId }) {
  const liveImagesOf = async visitId =>
    (await entriesUnder(store.db, 'image', [visitId])).filter(
      ({ data }) => !data.deletedAt,
    );

  function uploadStateOf({ data, unsent }) {
    if (data.version > 0) {
      return 'uploaded';
    }
    if (data.id === sendingImageId()) {
      return 'uploading';
    }
    return unsent.problem ? 'failed' : 'pending';
  }

  async function changeable(tx, id) {
    const image = await tx.require('image', id);
    if (!canChange(image, await tx.require('visit', image.data.visitId))) {
      throw new RecordError('form_locked');
    }
    return image;
  }

  return {
    /** Oldest first. `localUri` is null while the file is only on the server. */
    async list(visitId) {
      const visit = await findEntry(store.db, 'visit', visitId);
      const images = await Promise.all(
        (await liveImagesOf(visitId)).map(async image => ({
          ...image.data,
          localUri: await files.imageFileUri(image.data.id),
          uploadState: uploadStateOf(image),
          failure: image.unsent?.problem?.reason ?? null,
          syncState: syncStateOf(image),
          canChange: canChange(image, visit),
        })),
      );
      return images.sort((a, b) =>
        a.takenAt + a.id > b.takenAt + b.id ? 1 : -1,
      );
    },

    /** `jpeg` comes from the device's `makeJpeg`. The same `id` again adds nothing. */
    add: (
      id,
      visitId,
      { uri, widthPx, heightPx, sizeBytes },
      { caption, region },
    ) =>
      store.transact(async tx => {
        if (await tx.get('image', id)) {
          return;
        }
        await tx.require('visit', visitId);
        const record = checked({ id, visitId, caption, region });
        if ((await liveImagesOf(visitId)).length >= LIMITS.imagesPerVisit) {
          throw new RecordError('too_many_images');
        }
        await files.storeImageFile(id, uri);
        tx.put(
          createdNow(store, 'image', {
            ...record,
            widthPx,
            heightPx,
            sizeBytes,
            takenAt: store.timestamp(),
            remoteKey: null,
          }),
        );
      }),

    /** Changes the caption, the region or both. */
    describe: (id, changes) =>
      store.transact(async tx => {
        const image = await changeable(tx, id);
        const { caption, region } = checked({ ...image.data, ...changes });
        if (
          differs([caption, region], [image.data.caption, image.data.region])
        ) {
          tx.put(editedNow(store, image, { caption, region }));
        }
      }),

    async remove(id) {
      await store.transact(async tx => {
        const image = await changeable(tx, id);
        const neverLeft = image.data.version === 0 && !image.unsent.sent;
        if (neverLeft) {
          tx.remove(image);
        } else {
          tx.put(editedNow(store, image, { deletedAt: store.timestamp() }));
        }
      });
      await sweepImageFiles(store, files);
    },

    /** Brings the file of an image that another phone took. */
    async fetchFile(id) {
      await api.downloadImage(id, files);
      store.notify();
    },
  };
}

/** Deletes the files that no record needs. One that was sent is kept until it is answered. */
export const sweepImageFiles = (store, files) =>
  store.transact(async () => {
    const unneeded = await store.db.query(
      `SELECT value AS id FROM json_each(?) WHERE NOT EXISTS (
         SELECT 1 FROM images WHERE images.id = value AND (is_live OR commit_name IS NULL))`,
      [JSON.stringify(await files.listImageFiles())],
    );
    for (const { id } of unneeded) {
      await files.deleteImageFile(id);
    }
  });
