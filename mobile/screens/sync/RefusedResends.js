import {useTranslation} from 'react-i18next';

import {ActionButton} from '../../components/ActionButton';
import {Row} from '../../components/Row';
import {Section} from '../../components/Section';
import {useRefusedResends} from '../../src/hooks/exporting';
import {
  capitalise,
  joinDetails,
  showCalendarDate,
} from '../../src/locales/format';
import {
  showChargeName,
  showCounts,
  showHorseOf,
  showQuantity,
} from '../../src/locales/phrases';

/** Earlier exports that a restored relay would not take again, with their charges. */
export const RefusedResends = () => {
  const {t} = useTranslation();
  const {resends, giveUp} = useRefusedResends();
  return resends.map(({packageId, reason, counts, charges}) => (
    <Section key={packageId} label={t('resend.setAside')}>
      <Row
        title={capitalise(showCounts(counts))}
        titleVariant="strong"
        details={[t('resend.refused'), reason]}
      />
      {charges.map((charge, index) => (
        <Row
          key={index}
          title={showHorseOf(charge)}
          details={[
            joinDetails(
              showChargeName(charge),
              showCalendarDate(charge.date),
              showQuantity(charge),
            ),
          ]}
        />
      ))}
      {giveUp && (
        <ActionButton
          look="link"
          label={t('resend.remove')}
          onPress={() => giveUp(packageId)}
        />
      )}
    </Section>
  ));
};
