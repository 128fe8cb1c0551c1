import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AccountMenu} from './AccountMenu';
import {Tile} from './Tile';
import {AppText} from '../../components/AppText';
import {Loaded} from '../../components/feedback/Loaded';
import {Icon} from '../../components/Icon';
import {Page, ScreenFrame} from '../../components/layout/ScreenFrame';
import {useHome} from '../../src/hooks/home';
import {useImportNews} from '../../src/hooks/importing';
import {useSession} from '../../src/hooks/runtime';
import {showTime} from '../../src/locales/format';
import {radius, space, themed} from '../../src/theme';

const Banner = ({lastImportAt, pending}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const lines = {
    'cloud-download-outline': lastImportAt
      ? t('home.lastImport', {time: showTime(lastImportAt)})
      : t('home.neverImported'),
    'cloud-upload-outline': t('count.changes', {count: pending.total}),
  };
  return (
    <View style={styles.banner}>
      <AppText variant="title" color="onPrimary" role="heading">
        {t('home.hello', {name: useSession().username})}
      </AppText>
      {Object.entries(lines).map(([icon, text]) => (
        <View key={icon} style={styles.bannerLine}>
          <Icon name={icon} size={18} color="onPrimary" />
          <AppText color="onPrimary" style={styles.bannerText}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const describeImport = (t, {hasFailed, hasNewerData}) => {
  if (hasFailed) {
    return {status: t('import.failed'), statusTone: 'error'};
  }
  return hasNewerData
    ? {status: t('home.newerData'), statusTone: 'pending'}
    : {status: t('home.importHint')};
};

const describeTiles = (
  t,
  {activeHorses, owners, pending, unsentNotes, failedNotes, hasRemarks},
  importNews,
) => ({
  HorseList: {
    icon: 'horse-variant',
    title: t('list.horses'),
    status: t('home.active', {number: activeHorses}),
  },
  OwnerList: {
    icon: 'account-group',
    title: t('list.owners'),
    status: t('home.listed', {number: owners}),
  },
  ChargeList: {
    icon: 'receipt-text-outline',
    title: t('list.charges'),
    status: t('home.unexported', {count: pending.charges}),
  },
  NoteList: {
    icon: 'note-text-outline',
    title: t('list.notes'),
    ...(failedNotes > 0
      ? {
          status: t('home.notesFailed', {number: failedNotes}),
          statusTone: 'error',
        }
      : {status: t('home.notesUnsent', {count: unsentNotes})}),
  },
  Import: {
    icon: 'cloud-download-outline',
    title: t('import.title'),
    ...describeImport(t, importNews),
  },
  Export: {
    icon: 'cloud-upload-outline',
    title: t('export.title'),
    ...(hasRemarks
      ? {status: t('home.remarks'), statusTone: 'pending'}
      : {status: t('home.exportHint')}),
    badge: pending.total,
  },
});

export const Home = ({navigation}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const importNews = useImportNews();
  return (
    <ScreenFrame isRoot title={t('common.appName')} action={<AccountMenu />}>
      <Loaded query={useHome()}>
        {home => (
          <Page style={styles.page}>
            <Banner {...home} />
            <View style={styles.tiles}>
              {Object.entries(describeTiles(t, home, importNews)).map(
                ([route, tile]) => (
                  <Tile
                    key={route}
                    {...tile}
                    onPress={() => navigation.navigate(route)}
                  />
                ),
              )}
            </View>
          </Page>
        )}
      </Loaded>
    </ScreenFrame>
  );
};

const useStyles = themed(colors => ({
  page: {gap: 10},
  banner: {
    gap: 6,
    padding: 20,
    borderRadius: radius.card,
    backgroundColor: colors.primary,
  },
  bannerLine: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  bannerText: {flex: 1},
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: 10},
}));
