import {useTranslation} from 'react-i18next';

import {Loaded} from '../../components/feedback/Loaded';
import {Outcome} from '../../components/feedback/Outcome';
import {ListPage} from '../../components/layout/ListPage';
import {ScreenFrame} from '../../components/layout/ScreenFrame';
import {CardRow} from '../../components/Row';
import {useHorseCharges} from '../../src/hooks/horses';
import {horseChargeRow} from '../charges/chargeRows';

export const HorseCharges = ({route, navigation}) => {
  const {t} = useTranslation();
  const {query, showMore} = useHorseCharges(route.params.id);
  return (
    <ScreenFrame title={t('list.charges')}>
      <Loaded query={query}>
        {({name, charges}) => (
          <ListPage
            heading={name || t('horse.title')}
            records={charges}
            onEndReached={showMore}
            renderRow={charge => (
              <CardRow {...horseChargeRow(charge, navigation)} />
            )}
            empty={
              <Outcome
                icon="receipt-text-outline"
                title={t('horse.noCharges')}
              />
            }
          />
        )}
      </Loaded>
    </ScreenFrame>
  );
};
