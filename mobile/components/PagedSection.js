import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ActionButton} from './ActionButton';
import {Section} from './Section';

const ROWS_AT_A_TIME = 50;

/** A Section of any number of records, which draws more of them on request. Rows need keys. */
export const PagedSection = ({records, renderRow, ...section}) => {
  const {t} = useTranslation();
  const [shown, setShown] = useState(ROWS_AT_A_TIME);
  return (
    <Section {...section}>
      {records.slice(0, shown).map(renderRow)}
      {records.length > shown && (
        <ActionButton
          look="link"
          label={t('common.showMore')}
          onPress={() => setShown(shown + ROWS_AT_A_TIME)}
        />
      )}
    </Section>
  );
};
