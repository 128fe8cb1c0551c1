import {useTranslation} from 'react-i18next';

import {ExportRemarks} from './ExportRemarks';
import {PendingRecords} from './PendingRecords';
import {RefusedResends} from './RefusedResends';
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
    const hint = t(what ? 'export.sent' : 'export.nothingNew', {what});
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
  const {query, showMore} = usePendingChanges();
  const {failure, isRunning, result} = transfer;

  return (
    <ScreenFrame title={t('export.title')}>
      <Loaded query={query}>
        {({pages, total, waiting, canSend, isUnsettled, lastExportAt}) => (
          <>
            <Page key={Boolean(failure)}>
              {(total === 0 || (result && total === waiting)) && !isRunning && (
                <NothingPending sent={result} lastExportAt={lastExportAt} />
              )}
              {result && total > waiting && !query.isFetching && (
                <Notice tone="success" text={t('export.moreSince')} />
              )}
              {canSend && failure && (
                <TransferFailure kind="export" failure={failure} />
              )}
              {isUnsettled && !isRunning && (
                <Notice text={t('export.unsettled')} />
              )}
              {waiting > 0 && (
                <Notice text={t('export.waiting', {count: waiting})} />
              )}
              <ExportRemarks />
              <RefusedResends />
              {total > 0 && <PendingRecords pages={pages} onMore={showMore} />}
            </Page>
            <TransferFooter transfer={transfer}>
              {canSend || isRunning ? (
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
