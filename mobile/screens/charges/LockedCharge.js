import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {chargeRow, lineRow} from './chargeRows';
import {ActionButton} from '../../components/ActionButton';
import {Notice} from '../../components/feedback/Notice';
import {Footer, Page} from '../../components/layout/ScreenFrame';
import {Row} from '../../components/Row';
import {Section} from '../../components/Section';
import {isReversible, useChargeActions} from '../../src/hooks/chargeActions';
import {useCounterpart} from '../../src/hooks/charges';

const reasonOf = ({exportState, reverses, isReversed}) => {
  if (isReversed) {
    return 'reversal.isReversed';
  }
  return reverses && exportState !== 'sealed'
    ? `reversal.${exportState}`
    : `failure.${exportState}`;
};

/** A charge that cannot be edited, and what an Admin can do about it. */
export const LockedCharge = ({charge}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id, batchId, reverses, exportState, isReversed} = charge;
  const {data: counterpart} = useCounterpart(charge);
  const {isAdmin, remove, reverse, enterAgain} = useChargeActions({id});
  const button = [
    isReversible(charge) && {
      look: 'danger',
      label: t('reversal.reverse', {count: 1}),
      onPress: reverse,
    },
    isReversed && {
      look: 'outline',
      label: t('reversal.again'),
      onPress: enterAgain,
    },
    exportState === 'pending' && {
      look: 'danger',
      label: t('charge.delete', {count: 1, context: 'reversal'}),
      onPress: async () => (await remove()) && navigation.goBack(),
    },
  ].find(Boolean);

  return (
    <>
      <Page>
        <Section>
          <Row {...chargeRow(charge)} />
          {batchId && (
            <ActionButton
              look="link"
              label={t('batch.open')}
              onPress={() => navigation.push('ChargeBatch', {batchId})}
            />
          )}
        </Section>
        <Notice text={t(reasonOf(charge))} />
        <Section
          label={t(reverses ? 'reversal.original' : 'reversal.cancelledBy')}>
          {counterpart && <Row {...lineRow(counterpart, navigation)} />}
        </Section>
      </Page>
      {isAdmin && button && (
        <Footer>
          <ActionButton {...button} />
        </Footer>
      )}
    </>
  );
};
