import {useTranslation} from 'react-i18next';

import {BalanceRow} from '../../components/BalanceRow';
import {ButtonRow} from '../../components/ButtonRow';
import {Loaded} from '../../components/feedback/Loaded';
import {DetailHead} from '../../components/layout/DetailHead';
import {Page, ScreenFrame} from '../../components/layout/ScreenFrame';
import {Row} from '../../components/Row';
import {Section} from '../../components/Section';
import {useOwnerDetail} from '../../src/hooks/owners';
import {showPercent} from '../../src/locales/format';
import {showName} from '../../src/locales/phrases';

const contactLines = ({phone, email, noteEmails, address1, address2}) =>
  Object.entries({
    'field.phone': [phone],
    'field.email': [email],
    'field.noteEmails': noteEmails,
    'owner.address': [address1, address2],
  })
    .map(([label, lines]) => [label, lines.filter(Boolean).join('\n')])
    .filter(([, text]) => text);

export const OwnerDetail = ({route, navigation}) => {
  const {t} = useTranslation();
  const {id} = route.params;
  return (
    <ScreenFrame title={t('owner.title')}>
      <Loaded query={useOwnerDetail(id)}>
        {owner => (
          <Page>
            <DetailHead record={owner} />
            <ButtonRow
              buttons={[
                {
                  icon: 'pencil',
                  label: t('common.edit'),
                  onPress: () => navigation.navigate('OwnerEdit', {id}),
                },
              ]}
            />
            <Section>
              {'balance' in owner && owner.changeState !== 'new' && (
                <BalanceRow record={owner} />
              )}
              {contactLines(owner).map(([label, text]) => (
                <Row key={label} title={t(label)} details={[text]} />
              ))}
            </Section>
            <Section label={t('list.horses')} emptyText={t('owner.noHorses')}>
              {owner.horses.map((horse, index) => (
                <Row
                  key={index}
                  title={showName(horse.name)}
                  value={showPercent(horse.sharePercent)}
                  onPress={() =>
                    navigation.navigate('HorseDetail', {id: horse.id})
                  }
                />
              ))}
            </Section>
          </Page>
        )}
      </Loaded>
    </ScreenFrame>
  );
};
