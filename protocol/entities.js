import { RECORD_SCHEMAS } from './recordSchemas.js';

/** The kinds of record, parents first, with each one's list in a download. */
export const ENTITIES = {
  participant: { list: 'participants' },
  baselineForm: {
    list: 'baselineForms',
    parentType: 'participant',
    parentField: 'participantId',
  },
  visit: {
    list: 'visits',
    parentType: 'participant',
    parentField: 'participantId',
  },
  image: { list: 'images', parentType: 'visit', parentField: 'visitId' },
};

export const ENTITY_TYPES = Object.keys(ENTITIES);

export const parentIdOf = (type, record) =>
  record[ENTITIES[type].parentField] ?? null;

const BOOKKEEPING = [
  'id',
  'siteId',
  'participantId',
  'visitId',
  'registeredAt',
  'registeredBy',
  'nationalIdLast4Hash',
  'status',
  'completedAt',
];

/** The fields that someone fills in, in the order of the form. */
export const contentFields = type =>
  Object.keys(RECORD_SCHEMAS[type].shape).filter(
    field => !BOOKKEEPING.includes(field),
  );
