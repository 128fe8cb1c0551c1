import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {FieldFrame} from '../../components/fields/FieldFrame';
import {PagedSection} from '../../components/PagedSection';
import {Row} from '../../components/Row';
import {TickRow} from '../../components/TickRow';
import {isAmong} from '../../src/rules/recipients';

export const Recipients = ({entry}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {addressees, recipients, recipientChange, toggle} = entry.audience;
  const {problem, anchorRef} = entry.place('recipients');
  const emptyText = t(
    entry.values.horseId ? 'note.noOwners' : 'note.chooseHorse',
  );
  const isTicked = isAmong(recipients ?? []);
  const renderOwner = ({id, name, addresses}) =>
    addresses.length === 0 ? (
      <Row
        key={id}
        title={name}
        details={[t('note.noAddress')]}
        onPress={() => navigation.navigate('OwnerEdit', {id})}
      />
    ) : (
      addresses.map(address => (
        <TickRow
          key={`${id} ${address}`}
          title={name}
          detail={address}
          warning={
            recipientChange?.added.includes(address) && t('note.newRecipient')
          }
          isTicked={isTicked(address)}
          onToggle={() => toggle(address)}
        />
      ))
    );

  return (
    <FieldFrame
      label={t('field.recipients')}
      aside={t('note.separately')}
      problem={problem}
      anchorRef={anchorRef}>
      <PagedSection
        emptyText={addressees && emptyText}
        records={addressees ?? []}
        renderRow={renderOwner}
      />
    </FieldFrame>
  );
};

/** Whom Send will write to, for the bar that holds it. */
export const RecipientSummary = ({audience}) => {
  const {t} = useTranslation();
  const {addressees = [], recipients = [], recipientChange} = audience;
  const isTicked = isAmong(recipients);
  const names = addressees
    .filter(({addresses}) => addresses.some(isTicked))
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
