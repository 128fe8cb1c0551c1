import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ActionButton} from './ActionButton';
import {Section} from './Section';
import {PAGE_ROWS} from '../src/hooks/localQuery';

/**
 * A Section of any number of records, which draws more of them on request. Rows
 * need keys. `first` is a row above them.
 */
export const PagedSection = ({
  first,
  records,
  renderRow,
  rowsAtFirst = PAGE_ROWS,
  ...section
}) => {
  const {t} = useTranslation();
  const [shown, setShown] = useState(rowsAtFirst);
  return (
    <Section {...section}>
      {first}
      {records.slice(0, shown).map(renderRow)}
      {records.length > shown && (
        <ActionButton
          look="link"
          label={t('common.showMore')}
          onPress={() => setShown(shown + PAGE_ROWS)}
        />
      )}
    </Section>
  );
};
