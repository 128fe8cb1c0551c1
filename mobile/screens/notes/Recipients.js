import {useTranslation} from 'react-i18next';

import {FieldFrame} from '../../components/fields/FieldFrame';
import {Row} from '../../components/Row';
import {Section} from '../../components/Section';
import {TickRow} from '../../components/TickRow';
import {useAddressees} from '../../src/hooks/notes';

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
            <TickRow
              key={index}
              title={row.name}
              detail={row.address}
              isTicked={value.includes(row.address)}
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
