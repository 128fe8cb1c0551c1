import {useTranslation} from 'react-i18next';

import {Row} from '../../components/Row';
import {Section} from '../../components/Section';
import {hasAddress} from '../../src/rules/recipients';

/**
 * Who was refused, who is waiting and who has a note; before the relay says,
 * whom it is for. `children` come before the lists that can be long.
 */
export const Deliveries = ({note, onMend, children}) => {
  const {t} = useTranslation();
  const {addressees, recipients, delivered, waiting, refused} = note;
  const ownerOf = address =>
    addressees.find(
      ({name, addresses}) => name && hasAddress(addresses, address),
    );
  const rowOf = address => (
    <Row key={address} title={address} details={[ownerOf(address)?.name]} />
  );
  const refusalRowOf = ({address, code}) => {
    const owner = ownerOf(address);
    return (
      <Row
        key={address}
        title={address}
        details={[t([`refusal.${code}`, 'refusal.other']), owner?.name]}
        highlight={owner && t('note.mend')}
        onPress={owner && (() => onMend(owner.id))}
      />
    );
  };

  const isAnswered = delivered.length + waiting.length + refused.length > 0;

  return (
    <>
      <Section label={t('note.refusedBy')}>{refused.map(refusalRowOf)}</Section>
      {children}
      <Section label={t('note.waitingFor')}>{waiting.map(rowOf)}</Section>
      <Section label={t('note.deliveredTo')}>{delivered.map(rowOf)}</Section>
      {!isAnswered && (
        <Section label={t('field.recipients')}>{recipients.map(rowOf)}</Section>
      )}
    </>
  );
};
