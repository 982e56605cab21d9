import { bangkokDay, DAY_MS } from '../../../../protocol/dates.js';
import { backUp } from '../../../../server/tests/support/backup.js';
import { RecordError } from '../../../src/database/RecordError.js';
import { TABLES } from '../../../src/database/tables.js';
import {
  attachImage,
  CONFIRMED,
  draftBaseline,
  draftVisit,
  paperForm,
  register,
} from '../../support/fieldWork.js';
import { FAULTS } from './faults.js';

export const MARKED_FIELDS = {
  participant: ['lastName', 'village'],
  baselineForm: ['notes'],
  visit: ['otherFindings'],
  image: ['caption'],
};
const PAPER_FORMS = 3;
const CLOCK_ERRORS_MS = [0, 400 * DAY_MS, -400 * DAY_MS, -Date.now()];

const one = (list, pick) => list[pick % list.length];
const formType = pick => one(['visit', 'baselineForm', 'visit'], pick);

export async function recordsOn(phone, type) {
  const rows = await phone.db.query(
    `SELECT data FROM ${TABLES[type].name} ORDER BY rowid`,
  );
  return rows.map(row => JSON.parse(row.data));
}

const onSome = (typeOf, act) => async (campaign, phone, step) => {
  const type = typeOf(step.variant);
  const record = one(await recordsOn(phone, type), step.pick);
  // A form can arrive a page before its participant, and no screen shows it until then.
  const isShown =
    record &&
    (!record.visitId || (await phone.forms.get('visit', record.visitId)));
  return isShown && act(campaign, phone, record, { ...step, type });
};

async function writeMark(campaign, phone, over, write) {
  const mark = campaign.newMark();
  const id = await write(mark);
  campaign.saved.set(mark, { siteId: phone.siteId(), id });
  campaign.replaced.add(over);
  return id;
}

async function make(campaign, phone, type, parent, write) {
  const id = await writeMark(campaign, phone, null, write);
  campaign.made.set(id, { phone, type, parentId: parent.id });
  return id;
}

async function complete(campaign, phone, type, form) {
  const { canFillIn } = await phone.forms.get(type, form.id);
  await phone.forms.complete(type, form);
  if (canFillIn) {
    campaign.completed.set(form.id, type);
  }
}

async function correct(campaign, phone, { type, id }) {
  await phone.forms.edit(type, id);
  campaign.completed.delete(id);
  await phone.forms.save(type, { id }, { examDate: bangkokDay(Date.now()) });
  await complete(campaign, phone, type, { id });
}

/** Takes one of the ways out that the app offers for a problem. */
export async function settleOne(campaign, phone, problem, pick) {
  const { id, type, local, server } = problem;
  const way = one(
    problem.waysOut.filter(
      choice => !['wait_for_supervisor', 'retry'].includes(choice),
    ),
    pick,
  );
  if (way === 'new_id') {
    return phone.participants.update(id, {
      programId: campaign.spareProgramId(),
    });
  }
  if (way === 'correct') {
    return correct(campaign, phone, problem);
  }
  await phone.problems.settle(id, way, {
    samePerson: true,
    shownCommit: server?.commit,
  });
  const loser = ['keep_local', 'reopen'].includes(way) ? server : local;
  MARKED_FIELDS[type].forEach(field => campaign.replaced.add(loser[field]));
  [id, server?.id].forEach(formId => campaign.completed.delete(formId));
  if (way === 'drop') {
    campaign.deleted.add(id);
  }
}

const OFFICER_WORK = {
  async register(campaign, phone, { pick, variant }) {
    const paper = paperForm(campaign.programId(pick % PAPER_FORMS));
    const differences = [
      {},
      { phone: '0800000000' },
      { firstName: 'บุญมา' },
      { nationalId: '1234567890121' },
    ];
    const { id } = await register(phone, {
      ...paper,
      ...one(differences, variant),
    });
    campaign.made.set(id, { phone, type: 'participant' });
  },
  editParticipant: onSome(
    () => 'participant',
    (campaign, phone, person, { variant }) => {
      const field = one(MARKED_FIELDS.participant, variant);
      return writeMark(
        campaign,
        phone,
        person[field],
        async mark =>
          (await phone.participants.update(person.id, { [field]: mark })).id,
      );
    },
  ),
  changeProgramId: onSome(
    () => 'participant',
    (campaign, phone, { id }, { variant }) =>
      phone.participants.update(
        id,
        { programId: campaign.programId(variant % (PAPER_FORMS + 1)) },
        CONFIRMED,
      ),
  ),
  addForm: onSome(
    () => 'participant',
    async (campaign, phone, person, { variant }) => {
      const type = (await phone.participants.detail(person.id)).baseline
        ? 'visit'
        : formType(variant);
      const draft = type === 'visit' ? draftVisit : draftBaseline;
      const id = await make(
        campaign,
        phone,
        type,
        person,
        async mark =>
          (await draft(phone, person, { [MARKED_FIELDS[type][0]]: mark })).id,
      );
      return variant % 2 && complete(campaign, phone, type, { id });
    },
  ),
  editForm: onSome(formType, async (campaign, phone, form, { type }) => {
    const [field] = MARKED_FIELDS[type];
    const view = await phone.forms.get(type, form.id);
    if (view.canEdit || view.canReopen) {
      await phone.forms[view.canEdit ? 'edit' : 'reopen'](type, form.id, '');
      campaign.completed.delete(form.id);
    }
    await writeMark(
      campaign,
      phone,
      form[field],
      async mark => (await phone.forms.save(type, form, { [field]: mark })).id,
    );
  }),
  completeForm: onSome(formType, (campaign, phone, form, { type }) =>
    complete(campaign, phone, type, form),
  ),
  discardVisit: onSome(
    () => 'visit',
    (campaign, phone, { id }) => phone.forms.discardVisit(id),
  ),
  addImage: onSome(
    () => 'visit',
    (campaign, phone, visit) =>
      make(campaign, phone, 'image', visit, mark =>
        attachImage(phone, visit, mark),
      ),
  ),
  changeImage: onSome(
    () => 'image',
    async (campaign, phone, { id, caption }, { variant }) => {
      if (variant % 3) {
        return writeMark(campaign, phone, caption, mark =>
          phone.images.describe(id, { caption: mark }).then(() => id),
        );
      }
      await phone.images.remove(id);
      campaign.deleted.add(id);
    },
  ),
  async settle(campaign, phone, { pick, variant }) {
    const problem = one(await phone.problems.list(), pick);
    return problem && settleOne(campaign, phone, problem, variant);
  },
};

/** The app may refuse what an officer tries. Then nothing was saved, and the history goes on. */
export const allowingRefusal = work =>
  work.catch(error => {
    if (!(error instanceof RecordError) && error.code !== 'killed') {
      throw error;
    }
  });

const sync = direction => async (campaign, phone, step) => {
  const { faults, pick, variant } = step;
  let isOver = false;
  const hooks = {
    meanwhile: () =>
      allowingRefusal(
        one(Object.values(OFFICER_WORK), variant)(campaign, phone, step),
      ),
    // A page that was fetched ahead can arrive after its app has died, and must not kill the next.
    kill: () => isOver || (phone.db.isDead = true),
  };
  let requests = 0;
  phone.fault = (config, send) => {
    if (config.params?.limit) {
      config.params.limit = 2 + (pick % 8);
    }
    // The last fault lasts, so that a line can stay down through the retries.
    const fault =
      faults[requests++] ??
      (faults.at(-1)?.startsWith('lose') ? faults.at(-1) : 'none');
    return FAULTS[fault](config, send, hooks);
  };
  await allowingRefusal(phone.sync[direction]({}));
  isOver = true;
  phone.fault = null;
  if (phone.db.isDead) {
    phone.db.isDead = false;
    await phone.restart();
  }
};

export const ACTIONS = {
  ...OFFICER_WORK,
  upload: sync('upload'),
  download: sync('download'),
  async bothWays(campaign, phone) {
    await phone.syncBothWays();
  },
  restart: (campaign, phone) => phone.restart(),
  async setClock(campaign, phone, { pick }) {
    phone.clockAheadMs = one(CLOCK_ERRORS_MS, pick);
  },
  handOver(campaign, phone, { pick }) {
    phone.session = one(
      campaign.sessions.filter(({ site }) => site.id === phone.siteId()),
      pick,
    );
    return phone.restart();
  },
  async backUp(campaign) {
    campaign.restore = await backUp(campaign.server, campaign.siteIds);
  },
  restore: campaign => campaign.restore(),
};
