import { LIMITS } from '../../../../../protocol/limits.js';

const { rejectedCopyDays: DAYS, imagesPerVisit } = LIMITS;
const ASK_ADMIN = 'If it happens again, tell the program administrator.';
const SERVER_FAULT =
  'The server has a fault. Nothing is lost. Try again later.';
const NOT_UNDERSTOOD = `The server could not read what the app sent. Nothing is lost. ${ASK_ADMIN}`;

export default {
  title: 'Sync',
  titleConflict: 'Check this record',
  titleRejected: 'Copies not kept',
  download: 'Download',
  upload: 'Upload',
  goHome: 'Go to Home',
  lastDownload: 'Last download',
  never: 'Not yet',
  waiting: 'Pending uploads',
  waitingCount_one: '1 item',
  waitingCount_other: '{{count}} items',
  firstTitle: 'Download first',
  firstText:
    'Until a download finishes, this phone cannot find all the people already registered at your site.',
  stage: { download: 'Downloading', upload: 'Uploading' },
  progress: '{{done}} of {{total}}',
  keepWorking: 'You can go on working in the app meanwhile.',
  log: 'Recent syncs',
  result: {
    down: {
      ok: 'Download finished',
      partial: 'Downloaded, with records to check',
      failed: 'Download did not finish',
    },
    up: {
      ok: 'Upload finished',
      partial: 'Some records were not accepted',
      failed: 'Upload did not finish',
    },
  },
  nothing: { down: 'Nothing new.', up: 'There was nothing to send.' },
  restored:
    'The server was restored from a backup. What it lost goes back from this phone.',
  count: {
    received_one: '1 record received',
    received_other: '{{count}} records received',
    sent_one: '1 record sent',
    sent_other: '{{count}} records sent',
    images_one: '1 image sent',
    images_other: '{{count}} images sent',
    conflicts_one: '1 conflict',
    conflicts_other: '{{count}} conflicts',
    refusals_one: '1 refused',
    refusals_other: '{{count}} refused',
  },
  error: {
    unreachable:
      'The server cannot be reached. Nothing is lost. Check the signal and try again.',
    timeout:
      'The connection stalled. Nothing is lost. Try again where the signal is better.',
    bad_reply:
      'Something other than our server answered. This Wi-Fi may want you to sign in with a browser first. Nothing is lost.',
    interrupted: 'The app closed midway. The next sync goes on from there.',
    cancelled: 'It was stopped midway. The next sync goes on from there.',
    not_signed_in: 'Your session ended. Sign in again. Nothing is lost.',
    forbidden:
      'This account may no longer sync. Ask the program administrator.',
    wrong_site:
      'This account is now at another site. Ask a colleague of this site to sign in and upload.',
    cursor_unknown: 'The server was restored from a backup. Sync once more.',
    too_many_tries: 'The server is busy. Wait a minute and try again.',
    storage_full: 'The phone is full. Free some space and try again.',
    server_full:
      'The server is full. Nothing is lost. Tell the program administrator.',
    server_error: SERVER_FAULT,
    database_down: SERVER_FAULT,
    https_required:
      'The server is not set up correctly. Tell the program administrator.',
    not_found: NOT_UNDERSTOOD,
    invalid: NOT_UNDERSTOOD,
    too_large: NOT_UNDERSTOOD,
    unsupported_type: NOT_UNDERSTOOD,
    unknown: `Something went wrong. Nothing is lost. ${ASK_ADMIN}`,
  },

  problems: 'Records to check',
  showMore: 'Show more',
  left: '{{count}} left',
  skip: 'Skip for now',
  skipped: '{{count}} skipped, still to check',
  noProblem: 'Nothing left to check',
  uploadNext: 'Upload to send what you chose.',
  backToSync: 'Back to Sync',
  local: 'This phone',
  server: 'Server',
  differs: 'Differs',
  same: 'The same in both',
  ourCopy: 'On this phone',
  otherNumber: 'Another number',
  thisNumber: 'One number',
  cause: {
    stale_version: 'Also changed on another phone',
    duplicate_program_id: 'This ID was registered twice',
    duplicate_baseline: 'Two baseline forms',
    form_locked: 'The form was already submitted',
    program_id_taken: 'Another site uses this ID',
    wrong_site: 'Belongs to another site',
    missing_parent: 'It waits for another record',
    invalid: 'Something needs correcting',
    too_many_images: 'The visit has too many images',
    image_too_large: 'The image is too large',
    not_a_jpeg: 'The image file is damaged',
    file_missing: 'The image file is missing',
    not_sent: 'The image was not sent',
    unknown: 'The server did not accept it',
  },
  story: {
    stale_version: `Choose the right copy. The other can be read for ${DAYS} days.`,
    duplicate_program_id:
      'If it is one person, choose the right details: the forms from both phones stay. If not, give a new ID.',
    duplicate_baseline: `A participant has one baseline form. Choose it. The other can be read for ${DAYS} days.`,
    form_locked:
      'Your change came after the submission. Only a supervisor can reopen a submitted form.',
    program_id_taken:
      'Check the ID on the paper form and give a new one. This person’s forms follow.',
    wrong_site: `It cannot be filed at your site. ${ASK_ADMIN}`,
    missing_parent:
      'Its participant or visit is not on the server. Upload from the phone that made that, then try again.',
    invalid: 'The server did not accept it as it is.',
    too_many_images: `The server already holds ${imagesPerVisit} images of this visit. Delete one and try again, or discard this one.`,
    image_too_large: 'Discard it and add the picture again.',
    not_a_jpeg: 'Discard it and add the picture again.',
    file_missing:
      'It is no longer on this phone. Discard it and add the picture again.',
    unknown: `Try again. ${ASK_ADMIN}`,
  },
  way: {
    keep_local: 'Keep this phone’s',
    keep_server: 'Keep the server’s',
    new_id: 'Give a new ID',
    correct: 'Correct it',
    retry: 'Upload again',
    reopen: 'Reopen and keep this phone’s',
    send_as_me: 'Send in my name',
    drop: 'Discard it',
    wait_for_supervisor:
      'To keep your change, have a supervisor sign in on this phone and reopen the form. It stays here until then.',
  },
  unsettled: {
    already_settled: 'That was already settled. Please look again.',
    changed_meanwhile: 'The server’s copy has just changed. Please look again.',
    being_sent: 'This is being sent. Finish an upload, then choose.',
    different_people: 'The national IDs differ, so nothing was merged.',
  },
  unknownAuthor:
    'The server does not know the account that entered this. You can send it in your own name.',
  drop: {
    question: 'Discard this from the phone?',
    consequence: `It will not be sent. Its text can be read for ${DAYS} days.`,
    confirm: 'Discard',
  },
  differentPeople: {
    title: 'The national IDs differ',
    text: 'Two people were probably given the same participant ID. Check the paper forms, and give this phone’s person a new ID.',
    merge: 'It is one person',
    question: 'Merge two national IDs into one person?',
    consequence:
      'The forms and results of both will belong to one person. This cannot be undone. Do it only if the ID card shows that one number was mistyped.',
    confirm: 'Yes, merge them',
  },
  suspicion: {
    title: 'Only one copy suspects cancer',
    text: 'Check with the examiner before you choose. The referral depends on it.',
    question: 'Give up the suspected cancer finding?',
    consequence:
      'This visit will no longer be a suspected case, and its referral goes with it.',
    confirm: 'Yes, give it up',
  },
  samePeople: {
    title: '{{count}} people were registered twice',
    text: 'Their national IDs match, but some details differ.',
    open: 'Settle them together',
    question: 'Whose details are kept for these {{count}} people?',
    consequence: `The forms from both phones stay. The other details can be read for ${DAYS} days.`,
    done: '{{count}} people settled',
  },
  rejected: {
    kept: `Each can be read for ${DAYS} days.`,
    none: 'No copies',
    local: 'This phone’s copy\n{{when}}',
    server: 'The server’s copy\n{{when}}',
  },
};
