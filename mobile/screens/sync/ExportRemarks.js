import {useTranslation} from 'react-i18next';

import {ActionButton} from '../../components/ActionButton';
import {Row} from '../../components/Row';
import {Section} from '../../components/Section';
import {useExportRemarks} from '../../src/hooks/exporting';
import {showFieldValue} from '../../src/locales/phrases';

/** What exports overwrote or were warned of, until a user has read it. */
export const ExportRemarks = () => {
  const {t} = useTranslation();
  const {remarks, markRead} = useExportRemarks();
  const describe = ({field, lost, kept, code, message}) =>
    field
      ? t('export.overwritten', {
          field: t(`field.${field}`),
          lost: showFieldValue(field, lost),
          kept: showFieldValue(field, kept),
        })
      : t(`warning.${code}`, {defaultValue: message});

  return (
    remarks.length > 0 && (
      <Section label={t('export.remarks')}>
        {remarks.map(remark => (
          <Row
            key={remark.number}
            title={remark.name}
            details={[describe(remark)]}
          />
        ))}
        <ActionButton
          look="link"
          label={t('export.remarksRead')}
          onPress={markRead}
        />
      </Section>
    )
  );
};
