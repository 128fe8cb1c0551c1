import {findEditable} from '../database/editables.js';
import {
  deleteNote,
  findNote,
  insertNote,
  updateNote,
} from '../database/notes.js';
import {Failure} from '../failure.js';
import {filesOf, removeFiles} from './noteMedia.js';
import {requireValid, trimValues} from './validation.js';

const FRESHLY_QUEUED = {state: 'queued', attempts: 0, failure: null};

export const isNoteEditable = note => ['draft', 'failed'].includes(note.state);

const findEditableNote = async (sql, id) => {
  const note = await findNote(sql, id);
  if (note && !isNoteEditable(note)) {
    throw new Failure('noteOnItsWay');
  }
  return note;
};

/** `values` is the whole note as composed; a draft need not be valid. */
export const saveDraft = async (runtime, id, values) => {
  const held = await runtime.db.write(async sql => {
    const note = await findEditableNote(sql, id);
    const horse = await findEditable(sql, 'horse', values.horseId ?? null);
    const row = {
      ...values,
      // The note keeps the name, since an import may take the horse away.
      horseName: horse?.name ?? note?.horseName ?? '',
      // An upload counts only for the file that it was made from.
      ...(values.mediaFile !== note?.mediaFile && {mediaId: null}),
      ...(values.audioFile !== note?.audioFile && {audioId: null}),
    };
    await (note ? updateNote(sql, id, row) : insertNote(sql, {...row, id}));
    return note;
  });
  const needed = filesOf(values);
  await removeFiles(
    runtime,
    filesOf(held).filter(name => !needed.includes(name)),
  );
};

export const queueNote = async (runtime, id, values) => {
  const note = trimValues('note', values);
  requireValid('note', note);
  await saveDraft(runtime, id, {...note, ...FRESHLY_QUEUED});
};

export const retryNote = (runtime, id) =>
  runtime.db.write(async sql => {
    if ((await findNote(sql, id))?.state === 'failed') {
      await updateNote(sql, id, FRESHLY_QUEUED);
    }
  });

export const removeNote = async (runtime, id) => {
  const removed = await runtime.db.write(async sql => {
    const note = await findEditableNote(sql, id);
    await deleteNote(sql, id);
    return note;
  });
  await removeFiles(runtime, filesOf(removed));
};
