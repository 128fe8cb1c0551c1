import {useTranslation} from 'react-i18next';

import {OwnerMonth} from './OwnerMonth';
import {BalanceRow} from '../../components/BalanceRow';
import {ButtonRow} from '../../components/ButtonRow';
import {Loaded} from '../../components/feedback/Loaded';
import {DetailHead} from '../../components/layout/DetailHead';
import {Page, ScreenFrame} from '../../components/layout/ScreenFrame';
import {PagedSection} from '../../components/PagedSection';
import {RecordChanges} from '../../components/RecordChanges';
import {Row} from '../../components/Row';
import {Section} from '../../components/Section';
import {useContacting, useOwnerDetail} from '../../src/hooks/owners';
import {
  joinDetails,
  showCalendarDate,
  showPercent,
} from '../../src/locales/format';
import {showName, showWord} from '../../src/locales/phrases';
import {callLinkOf, mailLinkOf} from '../../src/rules/contactLinks';

const CALL = {way: 'call', icon: 'phone-outline', linkOf: callLinkOf};
const MAIL = {way: 'mail', icon: 'email-outline', linkOf: mailLinkOf};

const contactLines = ({phone, email, noteEmails, address1, address2}) =>
  [
    {label: 'field.phone', text: phone, ...CALL},
    {label: 'field.email', text: email, ...MAIL},
    ...noteEmails.map(text => ({label: 'owner.forNotes', text, ...MAIL})),
    {
      label: 'owner.address',
      text: [address1, address2].filter(Boolean).join('\n'),
    },
  ].filter(({text}) => text);

const ContactRow = ({label, text, way, icon, linkOf}) => {
  const {t} = useTranslation();
  const contact = useContacting();
  const link = linkOf?.(text);
  return (
    <Row
      title={t(label)}
      details={[text]}
      {...(link && {icon, onPress: () => contact(way, link)})}
    />
  );
};

const OwnedHorse = ({horse, navigation}) => {
  const {t} = useTranslation();
  const {id, name, status, leftOn, hasNamesake, dam, foalYear} = horse;
  const hasLeft = status !== 'active';
  return (
    <Row
      title={showName(name)}
      badge={hasLeft && showWord(status)}
      details={[
        hasNamesake &&
          joinDetails(
            dam && t('horse.outOf', {dam}),
            foalYear && t('owner.foaled', {year: foalYear}),
            horse.location,
          ),
        hasLeft && leftOn && t('owner.left', {date: showCalendarDate(leftOn)}),
      ]}
      value={showPercent(horse.sharePercent)}
      onPress={() => navigation.navigate('HorseDetail', {id})}
    />
  );
};

const Owner = ({owner, navigation}) => {
  const {t} = useTranslation();
  const {id, changeState} = owner;
  const changes = <RecordChanges kind="owner" record={owner} />;
  return (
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
      {changeState === 'modified' && changes}
      <Section>
        {contactLines(owner).map((line, index) => (
          <ContactRow key={index} {...line} />
        ))}
      </Section>
      {'balance' in owner && (
        <>
          <Section>
            {changeState !== 'new' && <BalanceRow record={owner} />}
          </Section>
          <OwnerMonth ownerId={id} navigation={navigation} />
        </>
      )}
      <PagedSection
        label={t('list.horses')}
        emptyText={t('owner.noHorses')}
        records={owner.horses}
        renderRow={(horse, index) => (
          <OwnedHorse key={index} horse={horse} navigation={navigation} />
        )}
      />
      {changeState === 'new' && changes}
    </Page>
  );
};

export const OwnerDetail = ({route, navigation}) => {
  const {t} = useTranslation();
  return (
    <ScreenFrame title={t('owner.title')}>
      <Loaded query={useOwnerDetail(route.params.id)}>
        {owner => <Owner owner={owner} navigation={navigation} />}
      </Loaded>
    </ScreenFrame>
  );
};
