import {useTranslation} from 'react-i18next';

import {enteredChargeRow} from './chargeRows';
import {Notice} from '../../components/feedback/Notice';
import {Page} from '../../components/layout/ScreenFrame';
import {Row} from '../../components/Row';
import {Section} from '../../components/Section';

/** A charge that cannot be edited. */
export const LockedCharge = ({charge}) => {
  const {t} = useTranslation();
  return (
    <Page>
      <Section>
        <Row {...enteredChargeRow(charge)} />
      </Section>
      <Notice text={t(`failure.${charge.exportState}`)} />
    </Page>
  );
};
