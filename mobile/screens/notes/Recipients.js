import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {FieldFrame} from '../../components/fields/FieldFrame';
import {Icon} from '../../components/Icon';
import {Row} from '../../components/Row';
import {Section} from '../../components/Section';
import {Tappable} from '../../components/Tappable';
import {useAddressees} from '../../src/hooks/notes';
import {space} from '../../src/theme';

const Recipient = ({name, address, isChosen, onToggle}) => (
  <Tappable
    name={address}
    accessibilityRole="checkbox"
    aria-checked={isChosen}
    onPress={onToggle}>
    <View style={styles.line}>
      <Icon
        name={isChosen ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={24}
        color={isChosen ? 'primary' : 'muted'}
      />
      <View style={styles.words}>
        {name ? <AppText>{name}</AppText> : null}
        <AppText variant="detail" color="secondary">
          {address}
        </AppText>
      </View>
    </View>
  </Tappable>
);

export const Recipients = ({horseId, value, onChange, problem, anchorRef}) => {
  const {t} = useTranslation();
  const {data: owners = []} = useAddressees(horseId);
  const listed = owners.flatMap(({name, addresses}) =>
    addresses.map(address => ({name, address})),
  );
  // A draft may hold an address that has left its owner since.
  const others = value.filter(
    address => !listed.some(row => row.address === address),
  );
  const toggle = address =>
    onChange(
      value.includes(address)
        ? value.filter(held => held !== address)
        : [...value, address],
    );

  return (
    <FieldFrame
      label={t('field.recipients')}
      aside={t('note.separately')}
      problem={problem}
      anchorRef={anchorRef}>
      <Section emptyText={t(horseId ? 'note.noOwners' : 'note.chooseHorse')}>
        {[...listed, ...others.map(address => ({address}))].map(
          (row, index) => (
            <Recipient
              key={index}
              {...row}
              isChosen={value.includes(row.address)}
              onToggle={() => toggle(row.address)}
            />
          ),
        )}
        {owners
          .filter(({addresses}) => addresses.length === 0)
          .map(({name}, index) => (
            <Row key={index} title={name} details={[t('note.noAddress')]} />
          ))}
      </Section>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
  },
  words: {flex: 1},
});
