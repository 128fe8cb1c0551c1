import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {FieldFrame} from '../../components/fields/FieldFrame';
import {Row} from '../../components/Row';
import {Section} from '../../components/Section';
import {TickRow} from '../../components/TickRow';
import {hasAddress} from '../../src/rules/recipients';

export const Recipients = ({entry}) => {
  const {t} = useTranslation();
  const {addressees, recipients, recipientChange, toggle} = entry.audience;
  const {problem, anchorRef} = entry.place('recipients');
  const emptyText = t(
    entry.values.horseId ? 'note.noOwners' : 'note.chooseHorse',
  );

  return (
    <FieldFrame
      label={t('field.recipients')}
      aside={t('note.separately')}
      problem={problem}
      anchorRef={anchorRef}>
      <Section emptyText={addressees && emptyText}>
        {addressees?.flatMap(({id, name, addresses}) =>
          addresses.length === 0 ? (
            <Row key={id} title={name} details={[t('note.noAddress')]} />
          ) : (
            addresses.map(address => (
              <TickRow
                key={`${id} ${address}`}
                title={name}
                detail={address}
                warning={
                  recipientChange?.added.includes(address) &&
                  t('note.newRecipient')
                }
                isTicked={hasAddress(recipients, address)}
                onToggle={() => toggle(address)}
              />
            ))
          ),
        )}
      </Section>
    </FieldFrame>
  );
};

/** Whom Send will write to, for the bar that holds it. */
export const RecipientSummary = ({audience}) => {
  const {t} = useTranslation();
  const {addressees = [], recipients = [], recipientChange} = audience;
  const names = addressees
    .filter(({addresses}) =>
      addresses.some(address => hasAddress(recipients, address)),
    )
    .map(({name, addresses}) => name || addresses[0]);
  return (
    <AppText
      variant="detail"
      color={recipientChange ? 'pending' : 'secondary'}
      numberOfLines={2}>
      {t('note.to', {count: names.length, names: names.join(', ')})}
    </AppText>
  );
};
