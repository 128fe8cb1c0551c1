import * as v from 'valibot';

import {readAnswer} from './client.js';
import {exportAnswer, missingAnswer} from '../../../contract/api.js';

/** Resolves only to the relay's result for this very package. */
export const postPackage = async (request, {packageId, body}, onProgress) =>
  readAnswer(
    v.object({...exportAnswer.entries, packageId: v.literal(packageId)}),
    await request({
      method: 'POST',
      url: '/export',
      headers: {'Content-Type': 'application/json'},
      data: body,
      onProgress,
    }),
  );

/** Resolves to those of the packages that the relay lacks, and its present mark. */
export const postMissing = async (request, packageIds) =>
  readAnswer(
    missingAnswer,
    await request({method: 'POST', url: '/export/missing', data: {packageIds}}),
  );
