import {useTranslation} from 'react-i18next';

import {ExportRemarks} from './ExportRemarks';
import {ImportResult} from './ImportResult';
import {RefusedResends} from './RefusedResends';
import {TransferFailure} from './TransferFailure';
import {TransferFooter} from './TransferFooter';
import {ActionButton} from '../../components/ActionButton';
import {AppText} from '../../components/AppText';
import {Notice} from '../../components/feedback/Notice';
import {Page, ScreenFrame} from '../../components/layout/ScreenFrame';
import {Row} from '../../components/Row';
import {Section} from '../../components/Section';
import {useImport, useOfficeSnapshot} from '../../src/hooks/importing';
import {capitalise, showTime} from '../../src/locales/format';
import {showCounts} from '../../src/locales/phrases';

const ImportTimes = () => {
  const {t} = useTranslation();
  const {office, lastImportAt} = useOfficeSnapshot();
  const officeTime = {
    pending: () => t('import.checking'),
    error: () => t('import.unknown'),
    success: () =>
      office.data
        ? capitalise(showTime(office.data.createdAt))
        : t('import.notPublished'),
  }[office.status]();
  const standing = office.isSuccess && lastImportAt && office.data;

  return (
    <>
      <Section>
        <Row
          title={t('import.officeSnapshot')}
          details={[
            standing &&
              t(standing.hasChanges ? 'import.behind' : 'import.upToDate'),
          ]}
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
  const sent = capitalise(showCounts((result ?? failure)?.sent ?? {}));
  const aboutExports = (
    <>
      {sent !== '' && (
        <Notice tone="success" text={t('export.sent', {what: sent})} />
      )}
      <ExportRemarks />
      <RefusedResends />
    </>
  );

  return (
    <ScreenFrame title={t('import.title')}>
      <Page>
        {failure && <TransferFailure kind="import" failure={failure} />}
        {result ? (
          <ImportResult {...result}>{aboutExports}</ImportResult>
        ) : (
          <>
            {aboutExports}
            <ImportTimes />
          </>
        )}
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
