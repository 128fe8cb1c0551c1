import {useTranslation} from 'react-i18next';

import {ExportRemarks} from './ExportRemarks';
import {PendingRecords} from './PendingRecords';
import {TransferFailure} from './TransferFailure';
import {TransferFooter} from './TransferFooter';
import {ActionButton} from '../../components/ActionButton';
import {Loaded} from '../../components/feedback/Loaded';
import {Notice} from '../../components/feedback/Notice';
import {Outcome} from '../../components/feedback/Outcome';
import {Page, ScreenFrame} from '../../components/layout/ScreenFrame';
import {useExport, usePendingChanges} from '../../src/hooks/exporting';
import {capitalise, showTime} from '../../src/locales/format';
import {showCounts} from '../../src/locales/phrases';

const NothingPending = ({sent, lastExportAt}) => {
  const {t} = useTranslation();
  if (sent) {
    const what = capitalise(showCounts(sent));
    const hint = what ? t('export.sent', {what}) : t('export.alreadyThere');
    return (
      <Outcome
        icon="check-bold"
        tone="success"
        title={t('export.complete')}
        hint={hint}
      />
    );
  }
  return (
    <Outcome
      icon="cloud-check-outline"
      title={t('export.nothing')}
      hint={
        lastExportAt
          ? t('export.lastExport', {time: showTime(lastExportAt)})
          : t('export.nothingHint')
      }
    />
  );
};

export const Export = ({navigation}) => {
  const {t} = useTranslation();
  const transfer = useExport();
  const {failure, isRunning, result} = transfer;

  return (
    <ScreenFrame title={t('export.title')}>
      <Loaded query={usePendingChanges()}>
        {({lists, total, isUnsettled, lastExportAt}) => (
          <>
            <Page key={Boolean(failure)}>
              {total === 0 && !isRunning && (
                <NothingPending sent={result} lastExportAt={lastExportAt} />
              )}
              {total > 0 && failure && (
                <TransferFailure kind="export" failure={failure} />
              )}
              {isUnsettled && !isRunning && (
                <Notice text={t('export.unsettled')} />
              )}
              <ExportRemarks />
              {total > 0 && <PendingRecords lists={lists} />}
            </Page>
            <TransferFooter transfer={transfer}>
              {total > 0 || isRunning ? (
                <ActionButton
                  label={t(failure ? 'common.retry' : 'export.send')}
                  disabled={isRunning}
                  onPress={() => transfer.start()}
                />
              ) : (
                <ActionButton
                  label={t('common.done')}
                  onPress={() => navigation.goBack()}
                />
              )}
            </TransferFooter>
          </>
        )}
      </Loaded>
    </ScreenFrame>
  );
};
