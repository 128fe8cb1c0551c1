import {useTranslation} from 'react-i18next';

import {ChargeChange} from './ChargeChange';
import {LockedCharge} from './LockedCharge';
import {NewCharges} from './NewCharges';
import {Loaded} from '../../components/feedback/Loaded';
import {ScreenFrame} from '../../components/layout/ScreenFrame';
import {useCharges, useChargesSeed} from '../../src/hooks/charges';
import {useNewChargeSeed} from '../../src/hooks/newChargeSeed';

const New = ({params, navigation}) => (
  <Loaded query={useNewChargeSeed(params)}>
    {seed => (
      <NewCharges
        seed={seed}
        onSaved={next =>
          next ? navigation.replace('ChargeEdit', next) : navigation.goBack()
        }
      />
    )}
  </Loaded>
);

const isLocked = ({exportState, reverses}) =>
  exportState !== 'pending' || reverses;

// An export can lock the charges, or free them, while they are on screen.
const Saved = ({params, navigation}) => {
  const {data: current} = useCharges(params);
  return (
    <Loaded query={useChargesSeed(params)}>
      {charges => {
        const locked = (current ?? charges).find(isLocked);
        return locked ? (
          <LockedCharge charge={locked} />
        ) : (
          <ChargeChange charges={charges} onDone={() => navigation.goBack()} />
        );
      }}
    </Loaded>
  );
};

/** Opens a charge by `id` or a batch by `batchId`, or else adds charges. */
export const ChargeEdit = ({route: {params}, navigation}) => {
  const {t} = useTranslation();
  const isSaved = params.id || params.batchId;
  const Body = isSaved ? Saved : New;
  return (
    <ScreenFrame title={t(isSaved ? 'charge.title' : 'charge.add')}>
      <Body params={params} navigation={navigation} />
    </ScreenFrame>
  );
};
