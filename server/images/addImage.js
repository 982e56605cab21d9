import { LIMITS } from '../../protocol/limits.js';
import { audit } from '../audit.js';
import { invalid, Refusal } from '../http/errors.js';
import { beginCommit } from '../sync/history.js';
import { loadSiteView } from '../sync/siteView.js';
import { acceptedEntries, objectionEntry } from '../sync/trailEntries.js';

function refusalOf({ id, visitId }, editedBy, view) {
  if (!view.find('visit', visitId)) {
    return new Refusal(
      404,
      'missing_parent',
      'visitId is not a visit of this site. Upload the visit first.',
    );
  }
  if (view.isTakenElsewhere(id))
    return new Refusal(409, 'wrong_site', 'id belongs to another site.');
  const stored = view.find('image', id);
  if (view.has(id))
    return stored?.visitId === visitId
      ? null
      : invalid({ id: 'cannot_change' });
  if (!view.isStaff(editedBy)) return invalid({ editedBy: 'not_staff' });
  if (view.imageCount(visitId) >= LIMITS.imagesPerVisit) {
    return new Refusal(
      409,
      'too_many_images',
      `A visit holds at most ${LIMITS.imagesPerVisit} images.`,
    );
  }
  return null;
}

/** Answers the reply, or a Refusal. That is not thrown, so its trail entry is committed. */
export async function addImage(
  tx,
  user,
  { fields, bytes, size },
  { files, now },
) {
  const { seen, editedBy = user.id, ...record } = fields;
  // The site's lock makes the count of images exact when two phones send at once.
  const commit = await beginCommit(tx, user.siteId, seen, now);
  const view = await loadSiteView(tx, user.siteId, [{ type: 'image', record }]);

  const refusal = refusalOf(record, editedBy, view);
  if (refusal) {
    await audit(
      tx,
      objectionEntry(user, 'image', record.id, { reason: refusal.code }),
    );
    return refusal;
  }

  let image = view.find('image', record.id);
  if (!image) {
    const remoteKey = `images/${user.siteId}/${record.id}.jpg`;
    await files.save(remoteKey, bytes);
    image = commit.write('image', {
      ...record,
      ...size,
      remoteKey,
      deletedAt: null,
    });
    const change = { type: 'image', editedBy, editedAt: record.takenAt };
    await audit(tx, ...acceptedEntries(user, change, undefined, image));
  }
  return {
    remoteKey: image.remoteKey,
    version: image.version,
    image,
    head: await commit.finish(),
  };
}
