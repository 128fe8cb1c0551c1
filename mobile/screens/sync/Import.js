import {useTranslation} from 'react-i18next';

import {ExportRemarks} from './ExportRemarks';
import {ImportResult} from './ImportResult';
import {TransferFailure} from './TransferFailure';
import {TransferFooter} from './TransferFooter';
import {ActionButton} from '../../components/ActionButton';
import {AppText} from '../../components/AppText';
import {Page, ScreenFrame} from '../../components/layout/ScreenFrame';
import {Row} from '../../components/Row';
import {Section} from '../../components/Section';
import {useImport, useImportTimes} from '../../src/hooks/importing';
import {capitalise, showTime} from '../../src/locales/format';

const ImportTimes = () => {
  const {t} = useTranslation();
  const {office, lastImportAt, isUpToDate} = useImportTimes();
  const officeTime = {
    pending: () => t('import.checking'),
    error: () =>
      t(
        office.error.code === 'notPublished'
          ? 'import.notPublished'
          : 'import.unknown',
      ),
    success: () => capitalise(showTime(office.data.modifiedAt)),
  }[office.status]();

  return (
    <>
      <Section>
        <Row
          title={t('import.officeSnapshot')}
          details={[isUpToDate && t('import.upToDate')]}
          value={officeTime}
        />
        <Row
          title={t('import.lastImport')}
          value={
            lastImportAt
              ? capitalise(showTime(lastImportAt))
              : t('import.never')
          }
        />
      </Section>
      <AppText variant="detail" color="secondary">
        {t('import.intro')}
      </AppText>
    </>
  );
};

export const Import = ({navigation}) => {
  const {t} = useTranslation();
  const transfer = useImport();
  const {failure, isRunning, result} = transfer;

  return (
    <ScreenFrame title={t('import.title')}>
      <Page>
        {failure && <TransferFailure kind="import" failure={failure} />}
        {result ? <ImportResult {...result} /> : <ImportTimes />}
        <ExportRemarks />
      </Page>
      <TransferFooter transfer={transfer}>
        {isRunning && (
          <ActionButton
            look="link"
            label={t('common.cancel')}
            onPress={transfer.cancel}
          />
        )}
        {result ? (
          <ActionButton
            label={t('import.viewHorses')}
            onPress={() => navigation.replace('HorseList')}
          />
        ) : (
          <ActionButton
            label={t(failure ? 'common.retry' : 'import.start')}
            disabled={isRunning}
            onPress={transfer.start}
          />
        )}
      </TransferFooter>
    </ScreenFrame>
  );
};
