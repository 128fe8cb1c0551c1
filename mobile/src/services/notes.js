import {listAddressees, readPresentRecipients} from '../database/addressees.js';
import {findEditable} from '../database/editables.js';
import {
  deleteNote,
  findNote,
  insertNote,
  updateNote,
} from '../database/notes.js';
import {newId} from '../database/rows.js';
import {Failure} from '../failure.js';
import {filesOf, releaseFiles} from './noteMedia.js';
import {requireValid, trimValues} from './validation.js';
import {pickFields} from '../../../contract/fields.js';
import {
  NOBODY,
  followOwners,
  hasAddress,
  withoutAddresses,
} from '../rules/recipients.js';

const UNTRIED = {attempts: 0, failure: null};
const BLANK_NOTE = {
  horseId: '',
  subject: '',
  body: '',
  mediaType: null,
  mediaFile: null,
  audioFile: null,
  recipients: [],
  unticked: NOBODY,
  copyOf: null,
};

/** What a user composes, in the order of the form. */
export const COMPOSED_FIELDS = Object.keys(BLANK_NOTE);

export const canRetry = note => note.state === 'failed' && !note.settledAt;

/** A note that is not stored yet. */
export const startNote = async (sql, values) => {
  const note = {...BLANK_NOTE, ...values, id: await newId(sql)};
  const {recipients} = await readPresentRecipients(sql, note);
  return {...note, recipients};
};

/**
 * A new note with a fixed one's words and whatever is left of its media. After
 * a refusal it is for those who lack the note, and otherwise for all again.
 */
export const startCopy = async (sql, id, heldFiles) => {
  const note = await findNote(sql, id);
  const addressees = await listAddressees(sql, note);
  const {unticked} = followOwners(addressees, note);
  const served =
    note.refused.length > 0 ? [...note.delivered, ...note.waiting] : [];
  const isServed = ({addresses}) =>
    addresses.length > 0 &&
    addresses.every(address => hasAddress(served, address));
  const copy = await startNote(sql, {
    ...pickFields(note, [
      'horseId',
      'horseName',
      'subject',
      'body',
      'recipients',
    ]),
    ...(heldFiles.includes(note.mediaFile) &&
      pickFields(note, ['mediaType', 'mediaFile'])),
    ...(heldFiles.includes(note.audioFile) && {audioFile: note.audioFile}),
    unticked: {
      addresses: [...unticked.addresses, ...served],
      ownerIds: [
        ...unticked.ownerIds,
        ...addressees.filter(isServed).map(owner => owner.id),
      ],
    },
    copyOf: id,
  });
  // Measured from the original's, a mended address or a new owner is pointed out.
  return {...copy, recipients: withoutAddresses(note.recipients, served)};
};

const findEditableNote = async (sql, id) => {
  const note = await findNote(sql, id);
  if (note?.isFixed) {
    throw new Failure('noteFixed');
  }
  return note;
};

/** Gives the note as it was before. */
const storeNote = async (sql, id, values, state) => {
  const note = await findEditableNote(sql, id);
  const horse = await findEditable(sql, 'horse', values.horseId ?? null);
  const named = note ?? (await findNote(sql, values.copyOf ?? null));
  const row = {
    ...values,
    ...UNTRIED,
    state,
    recipientChange: null,
    // The note keeps the name, since an import may take the horse away.
    horseName: horse?.name ?? named?.horseName ?? '',
    // An upload counts only for the file that it was made from.
    ...(values.mediaFile !== note?.mediaFile && {mediaId: null}),
    ...(values.audioFile !== note?.audioFile && {audioId: null}),
  };
  await (note ? updateNote(sql, id, row) : insertNote(sql, {...row, id}));
  return note;
};

/** `change` gives the note as it was, whose files go unless a note still has them. */
const changeNote = async (runtime, change) =>
  releaseFiles(runtime, filesOf(await runtime.db.write(change)));

/** `values` is the whole note as composed; a draft need not be valid. */
export const saveDraft = (runtime, id, values) =>
  changeNote(runtime, sql => storeNote(sql, id, values, 'draft'));

export const queueNote = (runtime, id, values) =>
  changeNote(runtime, async sql => {
    const {recipients, unticked} = await readPresentRecipients(sql, values);
    const note = trimValues('note', {...values, recipients, unticked});
    requireValid('note', note);
    return storeNote(sql, id, note, 'queued');
  });

/** Takes a note out of the queue, to be edited. */
export const reopenNote = (runtime, id) =>
  runtime.db.write(async sql => {
    await findEditableNote(sql, id);
    await updateNote(sql, id, {state: 'draft', ...UNTRIED});
  });

export const retryNote = (runtime, id) =>
  runtime.db.write(async sql => {
    const note = await findNote(sql, id);
    if (note && canRetry(note)) {
      await updateNote(sql, id, {state: 'queued', ...UNTRIED});
    }
  });

export const removeNote = (runtime, id) =>
  changeNote(runtime, async sql => {
    const note = await findEditableNote(sql, id);
    await deleteNote(sql, id);
    return note;
  });
