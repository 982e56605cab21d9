/** A trail entry for something done to a person's account, by themselves unless `actor` is given. */
export const entryAbout = (person, action, actor = person, details) => ({
  action,
  actorId: actor.id,
  subjectId: person.id,
  siteId: person.siteId,
  details,
});
