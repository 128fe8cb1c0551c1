import {nameOfRecord} from '../../../contract/packages.js';
import {WARNING_MESSAGES} from '../../../contract/problems.js';
import {ownerIdsIn} from '../../../contract/shareHistory.js';

/**
 * Gathers what the sender of a package should know. One that is sent again had
 * its warnings the first time, and may now be ahead of what it refers to.
 */
export const createRemarks = (records, {isResent}) => {
  const overwritten = [];
  const warnings = [];

  // The sender's copy may be too old to know these owners.
  const nameOwners = ownerIds =>
    [...new Set(ownerIds)].map(id => {
      const owner = records.find('owners', id);
      return {id, name: owner ? String(owner.name ?? '') : null};
    });

  const about = (kind, record, {ownerIds, ...details} = {}) => {
    const {field, lost, kept} = details;
    const named = ownerIdsIn(field, [lost, kept].flat()) ?? ownerIds;
    return {
      kind,
      id: record.id,
      name: nameOfRecord(record),
      ...details,
      ...(named && {owners: nameOwners(named)}),
    };
  };
  const warn = (code, ...subject) =>
    warnings.push({
      ...about(...subject),
      code,
      message: WARNING_MESSAGES[code],
    });

  return {
    overwritten,
    warnings,
    noteOverwritten: (...subject) => overwritten.push(about(...subject)),
    noteSuperseded: (...subject) => warn('laterEditStands', ...subject),
    warnIf: (condition, code, ...subject) =>
      isResent || !condition || warn(code, ...subject),
  };
};
