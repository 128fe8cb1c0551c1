import {ENTERED_FIELDS} from '../../../contract/fields.js';
import {normaliseFields} from '../../../contract/fieldTypes.js';
import {exportedFields} from '../../../contract/merge.js';
import {keptPartOf, withShareHistory} from '../keptFields.js';
import {listEditedFields, rememberEdit, yieldToLaterEdits} from '../resends.js';

const asCollected = (kind, sent, held) => {
  const wasKnown =
    held || sent.previous || sent.remoteId || sent.changeState === 'modified';
  const changed = exportedFields(kind, sent);
  const carried = ENTERED_FIELDS[kind].filter(
    field => field in sent || changed.includes(field),
  );
  return {
    id: sent.id,
    remoteId: held?.remoteId ?? sent.remoteId ?? null,
    changeState: wasKnown ? 'modified' : 'new',
    ...normaliseFields(kind, sent, carried),
    ...(sent.previous && {
      previous: normaliseFields(kind, sent.previous, changed),
    }),
  };
};

export const takeEdit = (intake, sent, kind) => {
  const {db, records, remarks, firstSequence} = intake;
  const held = records.findTracked(kind, sent.id);
  const isCreation = sent.changeState === 'new';
  const record = yieldToLaterEdits(
    intake,
    kind,
    withShareHistory(kind, asCollected(kind, sent, held), held),
    {isCreation},
  );
  // A resend may be ahead of the edit that it followed, and then meets a value that
  // was replaced knowingly. Only another phone's edit can be news to its sender.
  const reportable = intake.isResent && listEditedFields(db, kind, record);
  if (!isCreation) {
    rememberEdit(db, kind, record, firstSequence);
  }
  if (intake.isInSnapshot) {
    records.applyEdit(kind, keptPartOf(kind, record));
  } else {
    for (const loss of records.applyEdit(kind, record)) {
      if (!reportable || reportable.includes(loss.field)) {
        remarks.noteOverwritten(kind, record, loss);
      }
    }
  }

  remarks.warnIf(
    !held && record.changeState !== 'new',
    'recordRemoved',
    kind,
    record,
  );
  const ownerIds = exportedFields(kind, record).includes('ownerships')
    ? record.ownerships
        .map(({ownerId}) => ownerId)
        .filter(ownerId => !records.has('owners', ownerId))
    : [];
  remarks.warnIf(ownerIds.length > 0, 'ownerRemoved', kind, record, {ownerIds});
  return record;
};
