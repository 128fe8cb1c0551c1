import {useTranslation} from 'react-i18next';

import {enteredChargeRow} from './chargeRows';
import {Loaded} from '../../components/feedback/Loaded';
import {Outcome} from '../../components/feedback/Outcome';
import {ListPage} from '../../components/layout/ListPage';
import {ScreenFrame} from '../../components/layout/ScreenFrame';
import {CardRow} from '../../components/Row';
import {useChargeList} from '../../src/hooks/charges';

export const ChargeList = ({navigation}) => {
  const {t} = useTranslation();
  const open = id => navigation.navigate('ChargeEdit', {id});
  return (
    <ScreenFrame title={t('list.charges')}>
      <Loaded query={useChargeList()}>
        {charges => (
          <ListPage
            heading={t('charge.heading')}
            add={{label: t('charge.add'), onPress: () => open()}}
            records={charges}
            filterKey={charges[0]?.id}
            renderRow={charge => (
              <CardRow
                {...enteredChargeRow(charge)}
                onPress={() => open(charge.id)}
              />
            )}
            empty={
              <Outcome icon="receipt-text-outline" title={t('charge.empty')} />
            }
          />
        )}
      </Loaded>
    </ScreenFrame>
  );
};
